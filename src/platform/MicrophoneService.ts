import type { Unsubscribe } from './Unsubscribe';

export interface MicrophoneNotification {
  channelName: string;
  title: string;
  text: string;
  stopLabel: string;
}

/** The foreground service that keeps the microphone usable behind other apps. A tap on its notification opens the app. */
export interface MicrophoneService {
  /** Starts the service or updates its notification. Android allows this only while the activity is visible. */
  startService: (notification: MicrophoneNotification) => Promise<void>;
  stopService: () => Promise<void>;
  /** Reports a tap on the notification's stop action, and the removal of the app from the recent apps. */
  subscribeToStopRequests: (listener: () => void) => Unsubscribe;
}
