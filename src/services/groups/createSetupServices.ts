import { createBackupService, type BackupService } from '../../features/backup/createBackupService';
import { createButtonEditorService, type ButtonEditorService } from '../../features/buttons/createButtonEditorService';
import { createImportOfferService, type ImportOfferService } from '../../features/storage/createImportOfferService';

import type { CoreDependencies } from './createCoreServices';
import type { ThemeServices } from './createThemeServices';

export interface SetupServices {
  buttonEditor: ButtonEditorService;
  backups: BackupService;
  importOffer: ImportOfferService;
}

export function createSetupServices(dependencies: CoreDependencies & ThemeServices): SetupServices {
  const buttonEditor = createButtonEditorService(dependencies);
  const backups = createBackupService(dependencies);
  const importOffer = createImportOfferService(dependencies);

  return { buttonEditor, backups, importOffer };
}
