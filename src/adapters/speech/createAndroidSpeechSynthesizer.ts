import { speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from '../../platform/SpeechSynthesizer';

export function createAndroidSpeechSynthesizer(): SpeechSynthesizer {
  return {
    speakText: (text, languageCode) =>
      new Promise((resolve, reject) => {
        speak(text, { language: languageCode, onDone: () => resolve(), onStopped: () => resolve(), onError: reject });
      }),
    stopSpeaking: stop,
  };
}
