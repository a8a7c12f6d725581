import { createStore } from 'zustand/vanilla';

import type { AppActivity } from '../../platform/AppActivity';
import type { DockWatcher } from '../../platform/DockWatcher';
import type { Scheduler } from '../../platform/Scheduler';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { NavigationService } from '../navigation/createNavigationService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { PermissionService } from '../permissions/createPermissionService';
import { runWhile } from '../state/runWhile';

import type { DockEventLog } from './createDockEventLog';
import { isTrigger } from './DockEvent';
import type { DockNotificationTexts } from './DockNotificationTexts';

/** Android blocks an activity start silently, so one that has not resumed the app after this time counts as blocked. */
const OPEN_TIMEOUT_MS = 3_000;

export interface OpenDockDependencies {
  appActivity: AppActivity;
  dockWatcher: DockWatcher;
  scheduler: Scheduler;
  dockEvents: DockEventLog;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
  navigation: NavigationService;
  notificationTexts: DockNotificationTexts;
  permissions: PermissionService;
}

/** Shows the Dock when a trigger starts dock mode in the background, or else a notification that opens it. */
export function openDockOnTrigger(dependencies: OpenDockDependencies): void {
  const { appActivity, dockWatcher, scheduler } = dependencies;
  const { dockEvents, errors, lifecycle, navigation, notificationTexts, permissions } = dependencies;
  const isOpeningStore = createStore(() => false);

  function showOpenPrompt(): void {
    const canNotify = permissions.isGranted('notifications');
    if (canNotify) {
      void errors.runGuarded(() => dockWatcher.showOpenPrompt(notificationTexts.getOpenPromptText()));
    }
    dockEvents.recordEvent({ cause: 'openFailure', outcome: canNotify ? 'notified' : 'notNotified' });
  }

  function startOpenAttempt(): () => void {
    const cancelTimeout = scheduler.scheduleTimeout(showOpenPrompt, OPEN_TIMEOUT_MS);
    navigation.requestRoute({ name: 'Dock' });
    void errors.runGuarded(appActivity.bringToFront);
    return () => {
      cancelTimeout();
      void errors.runGuarded(dockWatcher.dismissOpenPrompt);
    };
  }

  runWhile([isOpeningStore], isOpeningStore.getState, startOpenAttempt);
  lifecycle.addResumeListener(() => isOpeningStore.setState(false));
  dockEvents.addEventListener(({ cause, outcome }) => {
    if (outcome === 'started' && isTrigger(cause) && !lifecycle.isForeground()) {
      isOpeningStore.setState(true);
    } else if (outcome === 'ended') {
      isOpeningStore.setState(false);
    }
  });
}
