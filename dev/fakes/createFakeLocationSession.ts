import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import type { LocationNotification, LocationSession } from '../../src/platform/LocationSession';

interface SessionState {
  /** Null while no session runs. */
  notification: LocationNotification | null;
}

export interface FakeLocationSession extends LocationSession {
  store: StoreApi<SessionState>;
}

export function createFakeLocationSession(appLifecycle: AppLifecycle): FakeLocationSession {
  const store = createStore<SessionState>(() => ({ notification: null }));

  return {
    store,
    async startSession(notification) {
      if (!appLifecycle.isForeground() && !store.getState().notification) {
        throw new Error('A location foreground service cannot be started from the background');
      }
      store.setState({ notification });
    },
    stopSession: async () => store.setState({ notification: null }),
  };
}
