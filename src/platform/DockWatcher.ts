import type { Unsubscribe } from './Unsubscribe';

/** The raw device state from which the triggers are derived. */
export interface DockSignals {
  isPowerConnected: boolean;
  /** Hardware addresses. Empty unless `watchesBluetooth` is set. */
  connectedBluetoothIds: readonly string[];
  /** Null while the sensor is not being sampled, and before its first sample. */
  isMagnetAboveThreshold: boolean | null;
  isScreenOn: boolean;
}

export interface NotificationText {
  /** The notification's category in the system settings. */
  channelName: string;
  title: string;
  body: string;
}

export interface DockWatchOptions extends NotificationText {
  /** The label of the ongoing notification's Stop button, or null for no button. */
  stopLabel: string | null;
  /** Requires the `bluetooth` permission. */
  watchesBluetooth: boolean;
  magnetSampling: 'never' | 'whileScreenOn' | 'always';
  magnetThresholdMicrotesla: number;
}

/** The foreground service that keeps the process alive and reports `DockSignals`, also with the app closed. */
export interface DockWatcher {
  /** Starts the service or changes its options, then reports the signals. It restarts after a boot or an app update. */
  startWatching: (options: DockWatchOptions) => Promise<void>;
  stopWatching: () => Promise<void>;
  /** A listener also receives the report that the service made before JavaScript was running. */
  subscribeToSignals: (listener: (signals: DockSignals) => void) => Unsubscribe;
  /** Reports presses of the notification's Stop button, including one from before JavaScript was running. */
  subscribeToStopPresses: (listener: () => void) => Unsubscribe;
  /** Increases with each boot. It distinguishes a reboot from a process restart. */
  getBootCount: () => number;
  /** Keeps the CPU running for `timeoutMs`, because `Scheduler` timeouts pause in deep sleep. Replaces an earlier lock. */
  acquireWakeLock: (timeoutMs: number) => void;
  releaseWakeLock: () => void;
  /** Shows a heads-up notification that opens the app. */
  showOpenPrompt: (text: NotificationText) => Promise<void>;
  dismissOpenPrompt: () => Promise<void>;
}
