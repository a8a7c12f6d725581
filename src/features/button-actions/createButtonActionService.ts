import type { HomeScreen } from '../../platform/HomeScreen';
import type { PressFeedback } from '../../platform/PressFeedback';
import type { Scheduler } from '../../platform/Scheduler';
import { leaveApp } from '../apps/leaveApp';
import type { Button } from '../buttons/Button';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { PermissionService } from '../permissions/createPermissionService';

import { createDoubleTapFilter } from './createDoubleTapFilter';
import { executeAction, type ActionDependencies } from './executeAction';
import { watchWhileVisible, type VisibilityDependencies } from './watchWhileVisible';

type ExitListener = () => void | Promise<void>;

/** No method rejects: a failure shows a notice. */
export interface ButtonActionService {
  /** Watches the device state that a button displays whenever such a button is visible. */
  startService: () => void;
  /** Executes the button's action, for a tap and for a spoken press alike. */
  pressButton: (button: Button) => Promise<void>;
  /** Handles a tap on the Cockpit. Ignores the second tap of a double tap that opened it. */
  closeCockpit: () => void;
  exitApp: () => Promise<void>;
  /** Calls `listener` on each exit, for the life of the process. The app leaves once all listeners have settled. */
  addExitListener: (listener: ExitListener) => void;
}

interface Dependencies extends Omit<ActionDependencies, 'exitApp'>, VisibilityDependencies {
  homeScreen: HomeScreen;
  pressFeedback: PressFeedback;
  scheduler: Scheduler;
  errors: ErrorReporter;
  permissions: PermissionService;
}

export function createButtonActionService(dependencies: Dependencies): ButtonActionService {
  const { pressFeedback, scheduler, audio, errors, media, navigation, settings } = dependencies;
  const doubleTapFilter = createDoubleTapFilter(scheduler);
  const exitListeners: ExitListener[] = [];

  function startService(): void {
    watchWhileVisible(dependencies, ['mute', 'speaker'], audio.watchState);
    watchWhileVisible(dependencies, ['playPause', 'nowPlaying'], media.watchSession);
  }

  function playFeedback(): void {
    const { clickSound, clickVibration } = settings.store.getState();
    if (clickSound) {
      void errors.runGuarded(() => pressFeedback.playClick());
    }
    if (clickVibration) {
      void errors.runGuarded(() => pressFeedback.playVibration());
    }
  }

  async function pressButton(button: Button): Promise<void> {
    if (doubleTapFilter.acceptPress(button)) {
      playFeedback();
      await errors.runGuarded(() => executeAction(button, { ...dependencies, exitApp }), 'actionFailed');
    }
  }

  function closeCockpit(): void {
    if (doubleTapFilter.acceptCockpitClose()) {
      navigation.requestRoute({ name: 'Dock' });
    }
  }

  async function exitApp(): Promise<void> {
    await Promise.all(exitListeners.map((listener) => errors.runGuarded(listener)));
    await errors.runGuarded(() => leaveApp(dependencies), 'actionFailed');
  }

  function addExitListener(listener: ExitListener): void {
    exitListeners.push(listener);
  }

  return { startService, pressButton, closeCockpit, exitApp, addExitListener };
}
