import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connectivity } from '../../src/platform/Connectivity';

export interface FakeConnectivity extends Connectivity {
  store: StoreApi<{ isOnline: boolean }>;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => ({ isOnline: true }));
  return { store, isOnline: async () => store.getState().isOnline };
}
