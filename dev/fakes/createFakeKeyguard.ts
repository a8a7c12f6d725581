import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Keyguard, KeyguardStatus } from '../../src/platform/Keyguard';

import type { FakeDockWatcher } from './createFakeDockWatcher';

interface KeyguardState {
  status: KeyguardStatus;
  isShownWhenLocked: boolean;
  /** Whether the user enters the PIN when asked, or cancels. */
  entersPin: boolean;
}

export interface FakeKeyguard extends Keyguard {
  store: StoreApi<KeyguardState>;
  setStatus: (status: KeyguardStatus) => void;
}

export function createFakeKeyguard(dockWatcher: FakeDockWatcher): FakeKeyguard {
  const store = createStore<KeyguardState>(() => ({ status: 'unlocked', isShownWhenLocked: false, entersPin: true }));

  return {
    store,
    getStatus: () => store.getState().status,
    isScreenOn: () => dockWatcher.store.getState().isScreenOn,
    subscribeToChanges(listener) {
      const subscriptions = [store.subscribe(listener), dockWatcher.store.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    async requestDismissal() {
      const { status, entersPin } = store.getState();
      if (status === 'dismissible' || entersPin) {
        store.setState({ status: 'unlocked' });
      }
    },
    setShowWhenLocked: async (isShownWhenLocked) => store.setState({ isShownWhenLocked }),
    setStatus: (status) => store.setState({ status }),
  };
}
