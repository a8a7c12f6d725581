import type { Unsubscribe } from './Unsubscribe';

/** Moves between this app and the phone's home screen. The home role itself is a `PermissionName`. */
export interface HomeScreen {
  /** Shows whatever is behind this app. Has no effect while this app is the home app. */
  moveTaskToBack: () => Promise<void>;
  /** Opens another installed home app. Returns false if there is none. */
  openOtherLauncher: () => Promise<boolean>;
  /** Reports presses of the system's Home button, which reach this app only while it is the home app. */
  subscribeToHomePresses: (listener: () => void) => Unsubscribe;
}
