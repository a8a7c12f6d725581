import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { ReadonlyStore } from '../state/ReadonlyStore';

interface LifecycleState {
  isForeground: boolean;
}

export interface LifecycleService {
  store: ReadonlyStore<LifecycleState>;
  startService: () => void;
  isForeground: () => boolean;
  /** Calls `listener` each time the activity resumes, for the life of the process. */
  addResumeListener: (listener: () => void) => void;
}

export function createLifecycleService({ appLifecycle }: { appLifecycle: AppLifecycle }): LifecycleService {
  const store = createStore<LifecycleState>(() => ({ isForeground: false }));

  function startService(): void {
    appLifecycle.subscribeToForeground((isForeground) => store.setState({ isForeground }));
    store.setState({ isForeground: appLifecycle.isForeground() });
  }

  function addResumeListener(listener: () => void): void {
    store.subscribe((state, previousState) => {
      if (state.isForeground && !previousState.isForeground) {
        listener();
      }
    });
  }

  return { store, startService, isForeground: () => store.getState().isForeground, addResumeListener };
}
