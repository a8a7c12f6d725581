import {
  createButtonActionService,
  type ButtonActionService,
} from '../../features/button-actions/createButtonActionService';
import { createDialService, type DialService } from '../../features/dial/createDialService';
import { createPinRecord, type PinRecord } from '../../features/shortcuts/createPinRecord';
import { createShortcutService, type ShortcutService } from '../../features/shortcuts/createShortcutService';

import type { CoreDependencies } from './createCoreServices';
import type { ProServices } from './createProServices';
import type { ThemeServices } from './createThemeServices';

export interface ActionServices {
  dial: DialService;
  pinRecord: PinRecord;
  shortcuts: ShortcutService;
  buttonActions: ButtonActionService;
}

export function createActionServices(dependencies: CoreDependencies & ProServices & ThemeServices): ActionServices {
  const dial = createDialService(dependencies);
  const pinRecord = createPinRecord(dependencies);
  const shortcuts = createShortcutService({ ...dependencies, dial });
  const buttonActions = createButtonActionService({ ...dependencies, dial, shortcuts });

  return { dial, pinRecord, shortcuts, buttonActions };
}
