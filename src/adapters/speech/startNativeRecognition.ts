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

/** The `code` of an error that the package raises itself, such as a failed start. Android's codes are positive. */
const PACKAGE_ERROR_CODE = -1;

/**
 * The package's events name no recognition, and those of an aborted one can arrive after the next has been requested.
 * Android's events therefore count only after `audiostart`, which follows the previous recognition's last event.
 */
export function startNativeRecognition(
  options: ExpoSpeechRecognitionOptions,
  { onResult, onEnd }: RecognitionListener,
): Unsubscribe {
  const subscriptions: { remove: () => void }[] = [];
  let hasStarted = false;

  function removeSubscriptions(): void {
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
  }

  function endRecognition(errorCode: RecognitionErrorCode | null): void {
    removeSubscriptions();
    onEnd(errorCode);
  }

  function handleAudioStart(): void {
    hasStarted = true;
    subscriptions.push(
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) =>
        onResult({ transcripts: results.map((result) => result.transcript), isFinal }),
      ),
      ExpoSpeechRecognitionModule.addListener('nomatch', () => onResult({ transcripts: [], isFinal: true })),
      ExpoSpeechRecognitionModule.addListener('end', () => endRecognition(null)),
    );
  }

  subscriptions.push(
    ExpoSpeechRecognitionModule.addListener('audiostart', once(handleAudioStart)),
    ExpoSpeechRecognitionModule.addListener('error', ({ error, code }) => {
      if (error !== 'aborted' && (hasStarted || code === PACKAGE_ERROR_CODE)) {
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
