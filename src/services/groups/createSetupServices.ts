import { createBackupService, type BackupService } from '../../features/backup/createBackupService';
import { createButtonEditorService, type ButtonEditorService } from '../../features/buttons/createButtonEditorService';

import type { CoreDependencies } from './createCoreServices';
import type { ThemeServices } from './createThemeServices';

export interface SetupServices {
  buttonEditor: ButtonEditorService;
  backups: BackupService;
}

export function createSetupServices(dependencies: CoreDependencies & ThemeServices): SetupServices {
  const buttonEditor = createButtonEditorService(dependencies);
  const backups = createBackupService(dependencies);

  return { buttonEditor, backups };
}
