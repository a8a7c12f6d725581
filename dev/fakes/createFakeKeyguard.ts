import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Keyguard, KeyguardStatus } from '../../src/platform/Keyguard';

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

export function createFakeKeyguard(): FakeKeyguard {
  const store = createStore<KeyguardState>(() => ({ status: 'unlocked', isShownWhenLocked: false, entersPin: true }));

  return {
    store,
    getStatus: () => store.getState().status,
    subscribeToChanges: store.subscribe,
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
