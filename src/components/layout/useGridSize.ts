import { hasPaid } from '../../features/billing/entitlement';
import type { Size } from '../../features/buttons/gridLayout';
import { useProStatus } from '../../services/useProStatus';
import { CONTROL_SIZE } from '../theme/tokens';

import { useSafeAreaSize } from './useSafeAreaSize';

/** In dp: the banner and the margin that separates it from the buttons. */
export const AD_STRIP_HEIGHT = 66;

/** The size of the Dock's grid: the safe area without the top bar and, unless the user has paid, the ad strip. */
export function useGridSize(): Size {
  const { width, height } = useSafeAreaSize();
  const adStripHeight = hasPaid(useProStatus()) ? 0 : AD_STRIP_HEIGHT;
  return { width, height: height - CONTROL_SIZE - adStripHeight };
}
