import type { Unsubscribe } from './Unsubscribe';

export type MediaKey = 'play' | 'pause' | 'playPause' | 'stop' | 'next' | 'previous';

export interface MediaSession {
  packageName: string;
  title: string | null;
  artist: string | null;
  /** Also true while the player buffers or seeks. */
  isPlaying: boolean;
  /** When the player last reported its playback state, on the clock of `Scheduler.getElapsedMs`. */
  updatedAtMs: number;
}

export interface MediaPlayers {
  /** Sends `key` to the session of `packageName`, or as a system media event if that is null or has no session. */
  sendMediaKey: (key: MediaKey, packageName: string | null) => Promise<void>;
  /** In Android's order of priority. Empty without the `notificationAccess` permission. */
  listSessions: () => Promise<MediaSession[]>;
  /** Reports that the result of `listSessions` may have changed. Needs the permission at the time of the call. */
  subscribeToSessionChanges: (listener: () => void) => Unsubscribe;
}
