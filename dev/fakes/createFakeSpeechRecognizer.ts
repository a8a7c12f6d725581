import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connectivity } from '../../src/platform/Connectivity';
import type {
  RecognitionErrorCode,
  RecognitionListener,
  RecognitionOptions,
  RecognizerSupport,
  SpeechRecognizer,
} from '../../src/platform/SpeechRecognizer';

interface RecognizerState extends RecognizerSupport {
  /** False models Android 12 and earlier, where recognition ends after each utterance. */
  isContinuous: boolean;
}

/** Whatever is emitted while no recognition runs is lost, as on a phone. */
export interface FakeSpeechRecognizer extends SpeechRecognizer {
  store: StoreApi<RecognizerState>;
  emitInterim: (...transcripts: string[]) => void;
  emitFinal: (...transcripts: string[]) => void;
  /** Null stands for silence. */
  emitEnd: (errorCode: RecognitionErrorCode | null) => void;
  isListening: () => boolean;
  /** The options of every recognition so far. */
  startedOptions: RecognitionOptions[];
}

export function createFakeSpeechRecognizer(connectivity: Connectivity): FakeSpeechRecognizer {
  const store = createStore<RecognizerState>(() => ({ isInstalled: true, offlineLocales: [], isContinuous: true }));
  const startedOptions: RecognitionOptions[] = [];
  let currentListener: RecognitionListener | null = null;

  function emitEnd(errorCode: RecognitionErrorCode | null): void {
    const listener = currentListener;
    currentListener = null;
    listener?.onEnd(errorCode);
  }

  async function failIfOffline(): Promise<void> {
    if (!(await connectivity.isOnline())) {
      emitEnd('network');
    }
  }

  return {
    store,
    startedOptions,
    getSupport: async () => store.getState(),
    startRecognition(options, listener) {
      if (currentListener) {
        throw new Error('startRecognition was called while a recognition is running');
      }
      currentListener = listener;
      startedOptions.push(options);
      if (!options.isOnDevice) {
        void failIfOffline();
      }
      return () => {
        currentListener = null;
      };
    },
    async downloadOfflinePack(locale) {
      if (!(await connectivity.isOnline())) {
        throw new Error(`Download of the ${locale} pack failed: the device is offline`);
      }
      store.setState(({ offlineLocales }) => ({ offlineLocales: [...offlineLocales, locale] }));
    },
    emitInterim: (...transcripts) => currentListener?.onResult({ transcripts, isFinal: false }),
    emitFinal(...transcripts) {
      currentListener?.onResult({ transcripts, isFinal: true });
      if (!store.getState().isContinuous) {
        emitEnd(null);
      }
    },
    emitEnd,
    isListening: () => currentListener !== null,
  };
}
