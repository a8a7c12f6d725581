import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaKey, MediaPlayers, MediaSession } from '../../src/platform/MediaPlayers';

import { createEmitter } from './createEmitter';
import type { FakePermissions } from './createFakePermissions';

interface FakeMediaState {
  /** In the order of their creation, which stands for Android's order of priority. */
  sessions: MediaSession[];
  sentKeys: MediaKey[];
}

export interface FakeMediaPlayers extends MediaPlayers {
  store: StoreApi<FakeMediaState>;
  /** Changes the session of `packageName` as its player would, and creates it if there is none. */
  updateSession: (packageName: string, changes: Partial<MediaSession>) => void;
  endSession: (packageName: string) => void;
  getPlayingPackageNames: () => string[];
  getListenerCount: () => number;
}

function isPlayingAfterKey(key: MediaKey, isPlaying: boolean): boolean {
  return { play: true, pause: false, stop: false, playPause: !isPlaying, next: isPlaying, previous: isPlaying }[key];
}

export function createFakeMediaPlayers(permissions: FakePermissions): FakeMediaPlayers {
  const store = createStore<FakeMediaState>(() => ({ sessions: [], sentKeys: [] }));
  const sessionsByPackageName = new Map<string, MediaSession>();
  const sessionChanges = createEmitter();
  let updateCount = 0;

  function publishSessions(): void {
    store.setState({ sessions: [...sessionsByPackageName.values()] });
    sessionChanges.emitEvent();
  }

  function updateSession(packageName: string, changes: Partial<MediaSession>): void {
    const session = sessionsByPackageName.get(packageName) ?? { title: null, artist: null, isPlaying: false };
    updateCount += 1;
    sessionsByPackageName.set(packageName, { ...session, packageName, updatedAtMs: updateCount, ...changes });
    publishSessions();
  }

  return {
    store,
    async sendMediaKey(key, packageName) {
      const { sessions, sentKeys } = store.getState();
      store.setState({ sentKeys: [...sentKeys, key] });
      const receiver = sessions.find((session) => session.packageName === packageName) ?? sessions.at(0);
      if (receiver) {
        updateSession(receiver.packageName, { isPlaying: isPlayingAfterKey(key, receiver.isPlaying) });
      }
    },
    listSessions: async () =>
      permissions.store.getState().notificationAccess === 'granted' ? store.getState().sessions : [],
    subscribeToSessionChanges: sessionChanges.addListener,
    updateSession,
    endSession(packageName) {
      sessionsByPackageName.delete(packageName);
      publishSessions();
    },
    getPlayingPackageNames: () =>
      store.getState().sessions.flatMap(({ isPlaying, packageName }) => (isPlaying ? [packageName] : [])),
    getListenerCount: sessionChanges.getListenerCount,
  };
}
