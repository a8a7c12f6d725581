import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** True while the activity is resumed. Any pause counts as background, a permission dialog included. */
  isForeground: () => boolean;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
