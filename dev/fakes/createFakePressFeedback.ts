import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PressFeedback } from '../../src/platform/PressFeedback';

interface FeedbackCounts {
  clickCount: number;
  vibrationCount: number;
}

export interface FakePressFeedback extends PressFeedback {
  store: StoreApi<FeedbackCounts>;
}

export function createFakePressFeedback(): FakePressFeedback {
  const store = createStore<FeedbackCounts>(() => ({ clickCount: 0, vibrationCount: 0 }));
  return {
    store,
    playClick: async () => store.setState(({ clickCount }) => ({ clickCount: clickCount + 1 })),
    playVibration: async () => store.setState(({ vibrationCount }) => ({ vibrationCount: vibrationCount + 1 })),
  };
}
