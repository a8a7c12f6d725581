import type { DockSignals, DockWatcher, DockWatchOptions } from '../../platform/DockWatcher';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { PermissionService } from '../permissions/createPermissionService';
import type { SettingsService } from '../settings/createSettingsService';
import type { RetainCounter } from '../state/createRetainCounter';
import { runStoreEffect } from '../state/runStoreEffect';

import type { DockStateMachine } from './createDockStateMachine';
import type { DockNotificationTexts } from './DockNotificationTexts';
import { getHoldingTriggers, isActive, isHeld, MAGNET_THRESHOLD_MICROTESLA, type DockState } from './DockState';
import { detectTriggers, getEnabledTriggers } from './triggerSettings';

/** Replaces the last signals once nothing watches them, so that a stale value cannot start or end a later run. */
const UNWATCHED_SIGNALS: DockSignals = {
  isPowerConnected: false,
  connectedBluetoothIds: [],
  isMagnetAboveThreshold: false,
  isScreenOn: true,
};

export interface DockWatcherDependencies {
  dockWatcher: DockWatcher;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
  notificationTexts: DockNotificationTexts;
  permissions: PermissionService;
  settings: SettingsService;
}

/** With the screen off the sensor runs only while a magnet holds dock mode, is about to, or could prevent its end. */
function getMagnetSampling(state: DockState): DockWatchOptions['magnetSampling'] {
  const isInGracePeriod = isActive(state) && !isHeld(state);
  const hasMagnet = state.magnetDeadlineMs !== null || getHoldingTriggers(state).includes('magnet');
  return hasMagnet || isInGracePeriod ? 'always' : 'whileScreenOn';
}

/**
 * Runs the foreground service while a trigger is switched on or dock mode is active, and dispatches its signals to
 * `machine`. The service does not stop while `retainCounter` is retained.
 */
export function runDockWatcher(
  machine: DockStateMachine,
  retainCounter: RetainCounter,
  dependencies: DockWatcherDependencies,
): void {
  const { dockWatcher, errors, lifecycle, notificationTexts, permissions, settings } = dependencies;
  let lastSignals: DockSignals | null = null;

  function dispatchSignals(signals: DockSignals): void {
    lastSignals = signals;
    const { isPowerConnected, isScreenOn } = signals;
    const detectedTriggers = detectTriggers(
      signals,
      settings.store.getState(),
      machine.store.getState().presentTriggers,
    );
    machine.dispatchInput({ type: 'signals', detectedTriggers, isPowerConnected, isScreenOn });
  }

  /** Returns null while the service should not run. */
  function selectOptions(): DockWatchOptions | null {
    const state = machine.store.getState();
    const { autoAnswer, smsReply } = settings.store.getState();
    const enabledTriggers = getEnabledTriggers(settings.store.getState());
    if (!isActive(state) && enabledTriggers.length === 0) {
      return null;
    }
    return {
      ...notificationTexts.getStatusText({
        isActive: isActive(state),
        answersCalls: autoAnswer && permissions.isGranted('answerCalls'),
        repliesToSms: smsReply && permissions.isGranted('sms'),
      }),
      stopLabel: isActive(state) ? notificationTexts.getStopLabel() : null,
      watchesBluetooth: enabledTriggers.includes('bluetooth') && permissions.isGranted('bluetooth'),
      magnetSampling: enabledTriggers.includes('magnet') ? getMagnetSampling(state) : 'never',
      magnetThresholdMicrotesla: MAGNET_THRESHOLD_MICROTESLA,
    };
  }

  function stopUnusedService(): void {
    if (!retainCounter.isRetained() && !selectOptions()) {
      void errors.runGuarded(dockWatcher.stopWatching);
    }
  }

  function applyOptions(options: DockWatchOptions | null): undefined {
    if (options) {
      // A start from the background is repeated on resume, so its failure needs no notice.
      const noticeCode = lifecycle.isForeground() ? 'backgroundServiceFailed' : undefined;
      void errors.runGuarded(() => dockWatcher.startWatching(options), noticeCode);
    } else {
      stopUnusedService();
      dispatchSignals(UNWATCHED_SIGNALS);
    }
  }

  dockWatcher.subscribeToSignals((signals) => dispatchSignals(selectOptions() ? signals : UNWATCHED_SIGNALS));
  dockWatcher.subscribeToStopPresses(() => machine.dispatchInput({ type: 'end', cause: 'manualStop' }));
  settings.store.subscribe(() => {
    if (lastSignals) {
      dispatchSignals(lastSignals);
    }
  });
  runStoreEffect([machine.store, permissions.store, settings.store], selectOptions, applyOptions);
  retainCounter.store.subscribe(stopUnusedService);
  // Android can refuse to start the service from the background, and some phones stop it.
  lifecycle.addResumeListener(() => applyOptions(selectOptions()));
}
