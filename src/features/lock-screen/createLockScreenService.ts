import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../state/ReadonlyStore';

import { runUnlockOnStart, type UnlockOnStartDependencies } from './runUnlockOnStart';

interface LockScreenState {
  /** True while the lock screen is up, even if the Dock covers it. */
  isLocked: boolean;
}

/** No method rejects. */
export interface LockScreenService {
  store: ReadonlyStore<LockScreenState>;
  startService: () => void;
  /** Asks for the PIN if there is one. The result arrives in `store`. */
  requestUnlock: () => Promise<void>;
}

export function createLockScreenService(dependencies: UnlockOnStartDependencies): LockScreenService {
  const { keyguard, errors, lifecycle } = dependencies;
  const store = createStore<LockScreenState>(() => ({ isLocked: false }));

  function refreshState(): void {
    void errors.runGuarded(() => store.setState({ isLocked: keyguard.getStatus() !== 'unlocked' }));
  }

  function startService(): void {
    keyguard.subscribeToChanges(refreshState);
    lifecycle.addResumeListener(refreshState);
    refreshState();
    runUnlockOnStart(dependencies);
  }

  async function requestUnlock(): Promise<void> {
    await errors.runGuarded(keyguard.requestDismissal, 'actionFailed');
    // Android reports no change if the lock screen was already gone.
    refreshState();
  }

  return { store, startService, requestUnlock };
}
