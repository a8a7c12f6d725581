import type { AppActivity } from '../../platform/AppActivity';
import type { ButtonActionService } from '../button-actions/createButtonActionService';
import type { Button } from '../buttons/Button';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { NavigationService } from '../navigation/createNavigationService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { NoticeService } from '../notices/createNoticeService';

import type { VoiceCommand } from './commands/VoiceCommand';
import type { DialCountdown } from './createDialCountdown';
import { getCalleeName } from './getCalleeName';
import { mayPlaceCall } from './mayPlaceCall';
import { listPageButtons, type PageDependencies } from './pageButtons';

export interface CommandDependencies extends PageDependencies {
  appActivity: AppActivity;
  buttonActions: ButtonActionService;
  dialCountdown: DialCountdown;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
  navigation: NavigationService;
  notices: NoticeService;
  stopListening: () => void;
}

export function findNumberedButton(buttonNumber: number, dependencies: CommandDependencies): Button | undefined {
  return listPageButtons(dependencies, dependencies.navigation.store.getState().pageIndex)[buttonNumber - 1];
}

function pressNumberedButton(buttonNumber: number, dependencies: CommandDependencies): void {
  const { buttonActions, dialCountdown, notices } = dependencies;
  const button = findNumberedButton(buttonNumber, dependencies);

  if (!button) {
    notices.showNotice({ code: 'voiceButtonEmpty', values: { buttonNumber } });
  } else if ('name' in button.action && mayPlaceCall(button.action)) {
    const name = getCalleeName(button.label, button.action.name);
    dialCountdown.startCountdown({ name, onElapsed: () => void buttonActions.pressButton(button) });
  } else {
    void buttonActions.pressButton(button);
  }
}

/** Also closes the Cockpit, so that the numbers never change their meaning out of sight. */
function showDockPage(pageIndex: number, { navigation }: CommandDependencies): void {
  navigation.showPage(pageIndex);
  navigation.requestRoute({ name: 'Dock' });
}

function showDock({ appActivity, dialCountdown, errors, lifecycle, navigation }: CommandDependencies): void {
  dialCountdown.cancelCountdown();
  navigation.requestRoute({ name: 'Dock' });
  if (!lifecycle.isForeground()) {
    void errors.runGuarded(appActivity.bringToFront);
  }
}

export function executeCommand(command: VoiceCommand, dependencies: CommandDependencies): void {
  const { pageIndex } = dependencies.navigation.store.getState();

  switch (command.type) {
    case 'showNextPage':
      showDockPage(pageIndex + 1, dependencies);
      break;
    case 'showPreviousPage':
      showDockPage(pageIndex - 1, dependencies);
      break;
    case 'showPage':
      showDockPage(command.pageNumber - 1, dependencies);
      break;
    case 'pressButton':
      pressNumberedButton(command.buttonNumber, dependencies);
      break;
    case 'showDock':
      showDock(dependencies);
      break;
    case 'stopListening':
      dependencies.stopListening();
      break;
    case 'cancelDial':
      dependencies.dialCountdown.cancelCountdown();
      break;
  }
}
