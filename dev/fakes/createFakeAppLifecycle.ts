import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '../../src/platform/AppLifecycle';

interface ForegroundState {
  /** The name of the app or system screen in front, or null while this app is. */
  otherAppName: string | null;
}

export interface FakeAppLifecycle extends AppLifecycle {
  store: StoreApi<ForegroundState>;
  /** Pauses this app. Every fake that starts an activity calls it. */
  showOtherApp: (name: string) => void;
  resumeApp: () => void;
  getOtherAppName: () => string | null;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore<ForegroundState>(() => ({ otherAppName: null }));

  return {
    store,
    isForeground: () => store.getState().otherAppName === null,
    subscribeToForeground: (listener) => store.subscribe(({ otherAppName }) => listener(otherAppName === null)),
    showOtherApp: (otherAppName) => store.setState({ otherAppName }),
    resumeApp: () => store.setState({ otherAppName: null }),
    getOtherAppName: () => store.getState().otherAppName,
  };
}
