import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../state/ReadonlyStore';

import { runUnlockOnStart, type UnlockOnStartDependencies } from './runUnlockOnStart';

interface LockScreenState {
  /** Also true while the Dock covers the lock screen. */
  isLocked: boolean;
  isScreenOn: boolean;
}

/** No method rejects. */
export interface LockScreenService {
  store: ReadonlyStore<LockScreenState>;
  startService: () => void;
  /** Prompts for the PIN if there is one, and updates `store`. */
  requestUnlock: () => Promise<void>;
}

export function createLockScreenService(dependencies: UnlockOnStartDependencies): LockScreenService {
  const { keyguard, errors, lifecycle } = dependencies;
  const store = createStore<LockScreenState>(() => ({ isLocked: false, isScreenOn: true }));

  function refreshState(): void {
    void errors.runGuarded(() =>
      store.setState({ isLocked: keyguard.getStatus() !== 'unlocked', isScreenOn: keyguard.isScreenOn() }),
    );
  }

  function startService(): void {
    keyguard.subscribeToChanges(refreshState);
    lifecycle.addResumeListener(refreshState);
    refreshState();
    runUnlockOnStart(dependencies);
  }

  async function requestUnlock(): Promise<void> {
    await errors.runGuarded(keyguard.requestDismissal, 'actionFailed');
    // Android reports no change if the phone was already unlocked.
    refreshState();
  }

  return { store, startService, requestUnlock };
}
