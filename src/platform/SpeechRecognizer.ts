import type { Unsubscribe } from './Unsubscribe';

export interface RecognizerSupport {
  isInstalled: boolean;
  /** BCP 47 tags of the installed offline packs. Always empty before Android 13, which cannot list them. */
  offlineLocales: readonly string[];
}

export interface RecognitionOptions {
  /** A BCP 47 tag. */
  locale: string;
  isOnDevice: boolean;
  /** The locales between which Android 14 and later may switch by language detection. Empty for no switching. */
  switchLocales: readonly string[];
  biasingPhrases: readonly string[];
}

/** `language` means that the recognizer lacks the locale. Silence is not an error. */
export const RECOGNITION_ERROR_CODES = ['audio', 'busy', 'language', 'network', 'permission', 'unknown'] as const;

export type RecognitionErrorCode = (typeof RECOGNITION_ERROR_CODES)[number];

export interface RecognitionListener {
  /** `transcripts` holds the alternatives, best first. That of a final result can be empty or blank. */
  onResult: (result: { transcripts: readonly string[]; isFinal: boolean }) => void;
  /** The last call of a recognition. `errorCode` is null if it ended after a result or after silence. */
  onEnd: (errorCode: RecognitionErrorCode | null) => void;
}

export interface SpeechRecognizer {
  getSupport: () => Promise<RecognizerSupport>;
  /**
   * Starts the one recognition that can run at a time. It spans many utterances on Android 13 and later, and one
   * before. The returned function releases the microphone, after which `listener` is not called.
   */
  startRecognition: (options: RecognitionOptions, listener: RecognitionListener) => Unsubscribe;
  /** Resolves once Android has installed the pack, scheduled its download, or opened a dialog or settings page for it. */
  downloadOfflinePack: (locale: string) => Promise<void>;
}
