import type { Button, ButtonImage, SlotPosition } from '../../buttons/Button';
import type { ButtonAction } from '../../buttons/ButtonAction';
import type { Settings } from '../../settings/Settings';
import type { ColorsByTheme } from '../../theme/ThemeColors';

export const BACKUP_FORMAT = 'car-dock-launcher-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 32;

/** Everything that an import replaces. */
export interface Setup {
  settings: Settings;
  colors: ColorsByTheme;
  buttons: readonly Button[];
}

/** A widget id is valid only in the installation that allocated it, so a backup holds none. */
export type BackupAction =
  Exclude<ButtonAction, { type: 'widget' }> | Omit<Extract<ButtonAction, { type: 'widget' }>, 'widgetId'>;

export type BackupImage = Exclude<ButtonImage, { kind: 'gallery' }> | { kind: 'gallery'; base64: string };

export interface BackupButton extends Omit<Button, 'id' | 'action' | 'image' | 'updatedAtMs'> {
  action: BackupAction;
  image: BackupImage;
}

/** The content of a backup file, as docs/backup-format.md describes it. */
export interface Backup extends Omit<Setup, 'buttons'> {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  /** ISO 8601. */
  exportedAt: string;
  buttons: BackupButton[];
}

export interface FieldProblem {
  code: 'invalidField';
  /** The keys and array indexes from the file's root to the field. */
  path: string[];
  /** The slot of the button that has the field. Null outside a button, and if its position is itself invalid. */
  position: SlotPosition | null;
}

/** Why a file is not a valid backup. `code` is also the reason code of the `import_failed` event. */
export type BackupProblem =
  | { code: 'tooLarge' | 'notJson' | 'notBackup' | 'newerVersion' }
  | { code: 'duplicateSlot' | 'damagedImage'; position: SlotPosition }
  | { code: 'tooManyWidgets'; pageIndex: number }
  | FieldProblem;
