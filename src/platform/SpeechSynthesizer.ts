export interface SpeechSynthesizer {
  /**
   * Resolves when `text` has been spoken or stopped. A broken speech engine may never settle the promise.
   * `languageCode` is an ISO 639 code without a region.
   */
  speakText: (text: string, languageCode: string) => Promise<void>;
  stopSpeaking: () => Promise<void>;
}
