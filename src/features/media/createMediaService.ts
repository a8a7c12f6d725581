import { createStore } from 'zustand/vanilla';

import type { MediaKey, MediaPlayers, MediaSession } from '../../platform/MediaPlayers';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { PermissionService } from '../permissions/createPermissionService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';

import { selectActiveSession } from './selectActiveSession';

interface MediaState {
  /** The session that media keys address. Null if there is none, and without notification access. */
  session: MediaSession | null;
}

export interface MediaService {
  /** Current only while `watchSession` runs. */
  store: ReadonlyStore<MediaState>;
  watchSession: () => Unsubscribe;
  /**
   * Sends `key` to the player that played last, or as a system media event without notification access. Rejects if the
   * device call fails.
   */
  sendMediaKey: (key: MediaKey) => Promise<void>;
}

interface Dependencies {
  mediaPlayers: MediaPlayers;
  errors: ErrorReporter;
  permissions: PermissionService;
}

export function createMediaService({ mediaPlayers, errors, permissions }: Dependencies): MediaService {
  const store = createStore<MediaState>(() => ({ session: null }));
  let lastPlayedPackageName: string | null = null;

  function hasAccess(): boolean {
    return permissions.isGranted('notificationAccess');
  }

  async function refreshSession(): Promise<MediaSession | null> {
    const sessions = hasAccess() ? await errors.runGuarded(() => mediaPlayers.listSessions()) : [];
    const session = selectActiveSession(sessions ?? [], lastPlayedPackageName);
    if (session?.isPlaying) {
      lastPlayedPackageName = session.packageName;
    }
    store.setState({ session });
    return session;
  }

  function watchSession(): Unsubscribe {
    return runStoreEffect([permissions.store], hasAccess, (isGranted) => {
      void refreshSession();
      return isGranted ? mediaPlayers.subscribeToSessionChanges(() => void refreshSession()) : undefined;
    });
  }

  async function sendMediaKey(key: MediaKey): Promise<void> {
    const session = await refreshSession();
    if (session && key === 'playPause') {
      // Players delay the combined key to detect a double press, but react to these two at once.
      await mediaPlayers.sendMediaKey(session.isPlaying ? 'pause' : 'play', session.packageName);
    } else {
      await mediaPlayers.sendMediaKey(key, session?.packageName ?? null);
    }
  }

  return { store, watchSession, sendMediaKey };
}
