import {
  createButtonActionService,
  type ButtonActionService,
} from '../../features/button-actions/createButtonActionService';
import { createDialService, type DialService } from '../../features/dial/createDialService';
import { createShortcutService, type ShortcutService } from '../../features/shortcuts/createShortcutService';

import type { CoreDependencies } from './createCoreServices';
import type { ProServices } from './createProServices';
import type { ThemeServices } from './createThemeServices';

export interface ActionServices {
  dial: DialService;
  shortcuts: ShortcutService;
  buttonActions: ButtonActionService;
}

export function createActionServices(dependencies: CoreDependencies & ProServices & ThemeServices): ActionServices {
  const dial = createDialService(dependencies);
  const shortcuts = createShortcutService({ ...dependencies, dial });
  const buttonActions = createButtonActionService({ ...dependencies, dial, shortcuts });

  return { dial, shortcuts, buttonActions };
}
