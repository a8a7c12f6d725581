import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DockSignals, DockWatcher, DockWatchOptions, NotificationText } from '../../src/platform/DockWatcher';

import { createEventRelay } from './createEventRelay';
import type { FakeBluetoothDevices } from './createFakeBluetoothDevices';
import type { FakeMagnetometer } from './createFakeMagnetometer';

interface DockWatcherState {
  /** Null while the service is stopped. */
  options: DockWatchOptions | null;
  openPrompt: NotificationText | null;
  isPowerConnected: boolean;
  isScreenOn: boolean;
  bootCount: number;
}

export interface FakeDockWatcher extends DockWatcher {
  store: StoreApi<DockWatcherState>;
  setPowerConnected: (isPowerConnected: boolean) => void;
  setScreenOn: (isScreenOn: boolean) => void;
  pressStop: () => void;
  isWakeLockHeld: () => boolean;
}

/** Like the real service, it reports nothing while stopped and only the signals that its options enable. */
export function createFakeDockWatcher(
  bluetooth: FakeBluetoothDevices,
  magnetometer: FakeMagnetometer,
): FakeDockWatcher {
  const store = createStore<DockWatcherState>(() => ({
    options: null,
    openPrompt: null,
    isPowerConnected: false,
    isScreenOn: true,
    bootCount: 1,
  }));
  const signals = createEventRelay<DockSignals>();
  const stopPresses = createEventRelay<undefined>();
  let wakeLockDeadlineMs = 0;

  function reportSignals(): void {
    const { options, isPowerConnected, isScreenOn } = store.getState();
    if (!options) {
      return;
    }
    const isSampling = isScreenOn ? options.magnetSampling !== 'never' : options.magnetSampling === 'always';
    const { fieldMicrotesla } = magnetometer.store.getState();
    const isMagnetAboveThreshold = isSampling ? fieldMicrotesla > options.magnetThresholdMicrotesla : null;
    const connectedBluetoothIds = options.watchesBluetooth ? bluetooth.store.getState().connectedIds : [];
    signals.emitEvent({ isPowerConnected, connectedBluetoothIds, isMagnetAboveThreshold, isScreenOn });
  }

  [store, bluetooth.store, magnetometer.store].forEach((source) => source.subscribe(reportSignals));

  return {
    store,
    async startWatching(options) {
      // The real service responds from another thread, never during the call.
      await Promise.resolve();
      store.setState({ options });
    },
    async stopWatching() {
      await Promise.resolve();
      store.setState({ options: null });
    },
    subscribeToSignals: signals.setListener,
    subscribeToStopPresses: stopPresses.setListener,
    getBootCount: () => store.getState().bootCount,
    acquireWakeLock(timeoutMs) {
      wakeLockDeadlineMs = performance.now() + timeoutMs;
    },
    releaseWakeLock() {
      wakeLockDeadlineMs = 0;
    },
    showOpenPrompt: async (openPrompt) => store.setState({ openPrompt }),
    dismissOpenPrompt: async () => store.setState({ openPrompt: null }),
    setPowerConnected: (isPowerConnected) => store.setState({ isPowerConnected }),
    setScreenOn: (isScreenOn) => store.setState({ isScreenOn }),
    pressStop: () => stopPresses.emitEvent(undefined),
    isWakeLockHeld: () => performance.now() < wakeLockDeadlineMs,
  };
}
