import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertTone } from '../../src/platform/AlertTone';

export interface FakeAlertTone extends AlertTone {
  store: StoreApi<{ toneCount: number }>;
}

export function createFakeAlertTone(): FakeAlertTone {
  const store = createStore(() => ({ toneCount: 0 }));
  return { store, playTone: async () => store.setState(({ toneCount }) => ({ toneCount: toneCount + 1 })) };
}
