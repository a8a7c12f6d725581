import type { HomeScreen } from '../../platform/HomeScreen';
import type { AppService } from '../apps/createAppService';
import { leaveApp } from '../apps/leaveApp';
import type { Button } from '../buttons/Button';
import type { NavigationService } from '../navigation/createNavigationService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { PermissionService } from '../permissions/createPermissionService';

/** No method rejects: a failure shows a notice. */
export interface ButtonActionService {
  /** Executes the button's action, for a tap and for a spoken press alike. */
  pressButton: (button: Button) => Promise<void>;
  exitApp: () => Promise<void>;
}

interface Dependencies {
  homeScreen: HomeScreen;
  apps: AppService;
  errors: ErrorReporter;
  navigation: NavigationService;
  permissions: PermissionService;
}

export function createButtonActionService(dependencies: Dependencies): ButtonActionService {
  const { homeScreen, apps, errors, navigation, permissions } = dependencies;

  async function exitApp(): Promise<void> {
    await errors.runGuarded(() => leaveApp({ homeScreen, permissions }), 'actionFailed');
  }

  async function executeAction({ action, formatOverrides }: Button): Promise<void> {
    switch (action.type) {
      case 'app':
        await apps.launchApp(action.packageName);
        break;
      case 'speed':
      case 'direction':
      case 'altitude':
      case 'time':
      case 'date':
        navigation.requestRoute({ name: 'Cockpit', params: { displayType: action.type, formatOverrides } });
        break;
      case 'exit':
        await exitApp();
        break;
      default:
        throw new RangeError(`action.type has no handler, received ${action.type}`);
    }
  }

  return { pressButton: (button) => errors.runGuarded(() => executeAction(button), 'actionFailed'), exitApp };
}
