import { createStore } from 'zustand/vanilla';

import type { Keyguard } from '../../platform/Keyguard';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { ReadonlyStore } from '../state/ReadonlyStore';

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
  /** Dismisses the lock screen only if that needs no PIN. */
  unlockWithoutPrompt: () => Promise<void>;
}

interface Dependencies {
  keyguard: Keyguard;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
}

export function createLockScreenService({ keyguard, errors, lifecycle }: Dependencies): LockScreenService {
  const store = createStore<LockScreenState>(() => ({ isLocked: false }));

  function refreshState(): void {
    void errors.runGuarded(() => store.setState({ isLocked: keyguard.getStatus() !== 'unlocked' }));
  }

  function startService(): void {
    keyguard.subscribeToChanges(refreshState);
    lifecycle.addResumeListener(refreshState);
    refreshState();
  }

  async function requestUnlock(): Promise<void> {
    await errors.runGuarded(keyguard.requestDismissal, 'actionFailed');
    // Android reports no change if the lock screen was already gone.
    refreshState();
  }

  async function dismissIfDismissible(): Promise<void> {
    if (keyguard.getStatus() === 'dismissible') {
      await keyguard.requestDismissal();
    }
  }

  return {
    store,
    startService,
    requestUnlock,
    unlockWithoutPrompt: () => errors.runGuarded(dismissIfDismissible),
  };
}
