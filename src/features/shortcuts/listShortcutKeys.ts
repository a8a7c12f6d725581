import type { ShortcutKey } from '../../platform/ShortcutHost';
import type { Button } from '../buttons/Button';

export function listShortcutKeys(buttons: readonly Button[]): ShortcutKey[] {
  return buttons.flatMap(({ action }) => (action.type === 'appShortcut' ? [action] : []));
}
