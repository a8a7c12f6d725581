import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

import type { RecognitionOptions } from '../../platform/SpeechRecognizer';

/** Below this level, `continuous` only raises the silence timeouts, which withholds every final result. */
const CONTINUOUS_API_LEVEL = 33;

/** Below this level, the package's reflective lookup of the switch extras throws. */
const LANGUAGE_SWITCH_API_LEVEL = 34;

const MAX_ALTERNATIVE_COUNT = 5;

export function buildStartOptions(options: RecognitionOptions, apiLevel: number): ExpoSpeechRecognitionOptions {
  const canSwitchLanguage = apiLevel >= LANGUAGE_SWITCH_API_LEVEL && options.switchLocales.length > 0;
  return {
    lang: options.locale,
    continuous: apiLevel >= CONTINUOUS_API_LEVEL,
    interimResults: true,
    maxAlternatives: MAX_ALTERNATIVE_COUNT,
    requiresOnDeviceRecognition: options.isOnDevice,
    contextualStrings: [...options.biasingPhrases],
    androidIntentOptions: {
      // The default model is for dictation and tends to drop single words.
      EXTRA_LANGUAGE_MODEL: 'web_search',
      ...(canSwitchLanguage && {
        EXTRA_ENABLE_LANGUAGE_SWITCH: 'balanced',
        EXTRA_LANGUAGE_SWITCH_ALLOWED_LANGUAGES: [...options.switchLocales],
      }),
    },
  };
}
