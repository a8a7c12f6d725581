import type { Unsubscribe } from './Unsubscribe';

export interface InstalledApp {
  packageName: string;
  name: string;
}

export interface AppLauncher {
  /** Lists each launchable package once, in no particular order and without this app. */
  listApps: () => Promise<InstalledApp[]>;
  /** Returns the URI of a cached icon file, or null if the app is not installed. An app update changes the URI. */
  getAppIconUri: (packageName: string) => Promise<string | null>;
  /** Starts the package's current launcher activity. */
  launchApp: (packageName: string) => Promise<'launched' | 'notInstalled'>;
  /** Reports each package that is installed, updated, disabled or removed. */
  subscribeToAppChanges: (listener: (packageName: string) => void) => Unsubscribe;
}
