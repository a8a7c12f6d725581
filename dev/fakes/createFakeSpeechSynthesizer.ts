import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechSynthesizer } from '../../src/platform/SpeechSynthesizer';

interface SynthesizerState {
  lastAnnouncement: { text: string; languageCode: string } | null;
}

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  store: StoreApi<SynthesizerState>;
}

/** Speaking takes no time. */
export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
  const store = createStore<SynthesizerState>(() => ({ lastAnnouncement: null }));
  return {
    store,
    speakText: async (text, languageCode) => store.setState({ lastAnnouncement: { text, languageCode } }),
    stopSpeaking: () => Promise.resolve(),
  };
}
