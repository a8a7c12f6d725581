import { useLingui } from '@lingui/react';

import type { BackupButton } from '../../features/backup/format/Backup';
import { createImportedAction } from '../../features/backup/restoreBackup';
import { getButtonLabel } from '../../i18n/getButtonLabel';
import { useSetting } from '../../services/useSetting';

/** Returns each button's label, or its default label if it shows none. */
export function useButtonNames(buttons: readonly BackupButton[]): string[] {
  const { i18n } = useLingui();
  const [speedUnit] = useSetting('speedUnit');

  return buttons.map(({ action, label, formatOverrides }) => {
    const button = { action: createImportedAction(action), label: label === '' ? null : label, formatOverrides };
    return getButtonLabel(button, speedUnit, i18n);
  });
}
