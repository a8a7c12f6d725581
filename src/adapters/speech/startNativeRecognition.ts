import { once } from 'es-toolkit/function';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import type { RecognitionErrorCode, RecognitionListener } from '../../platform/SpeechRecognizer';
import type { Unsubscribe } from '../../platform/Unsubscribe';

/** Null stands for silence. */
const ERROR_CODES: Record<Exclude<ExpoSpeechRecognitionErrorCode, 'aborted'>, RecognitionErrorCode | null> = {
  'no-speech': null,
  'speech-timeout': null,
  'audio-capture': 'audio',
  busy: 'busy',
  'too-many-requests': 'busy',
  'language-not-supported': 'language',
  network: 'network',
  'not-allowed': 'permission',
  'service-not-allowed': 'permission',
  'bad-grammar': 'unknown',
  client: 'unknown',
  interrupted: 'unknown',
  unknown: 'unknown',
};

/**
 * The package's events name no recognition, and an aborted one still sends `end` after the next has been requested.
 * Results and `end` therefore count only after `audiostart`, which follows the previous recognition's last event.
 */
export function startNativeRecognition(
  options: ExpoSpeechRecognitionOptions,
  { onResult, onEnd }: RecognitionListener,
): Unsubscribe {
  const subscriptions: { remove: () => void }[] = [];

  function removeSubscriptions(): void {
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
  }

  function endRecognition(errorCode: RecognitionErrorCode | null): void {
    removeSubscriptions();
    onEnd(errorCode);
  }

  function subscribeToResults(): void {
    subscriptions.push(
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) =>
        onResult({ transcripts: results.map((result) => result.transcript), isFinal }),
      ),
      ExpoSpeechRecognitionModule.addListener('nomatch', () => onResult({ transcripts: [], isFinal: true })),
      ExpoSpeechRecognitionModule.addListener('end', () => endRecognition(null)),
    );
  }

  subscriptions.push(
    ExpoSpeechRecognitionModule.addListener('audiostart', once(subscribeToResults)),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      if (error !== 'aborted') {
        endRecognition(ERROR_CODES[error]);
      }
    }),
  );

  try {
    ExpoSpeechRecognitionModule.start(options);
  } catch (error) {
    removeSubscriptions();
    throw error;
  }

  return () => {
    removeSubscriptions();
    ExpoSpeechRecognitionModule.abort();
  };
}
