import type { ButtonAction } from '../../features/buttons/ButtonAction';
import { isDisplayType } from '../../features/displays/DisplayType';

/** Whether a button for `action` shows a value, and so has no default image. */
export function hasLiveValue({ type }: ButtonAction): boolean {
  return isDisplayType(type) || type === 'trip';
}
