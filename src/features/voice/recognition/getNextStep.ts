import type { RecognitionErrorCode } from '../../../platform/SpeechRecognizer';

import type { VoiceFailure } from './VoiceFailure';

const RESTART_DELAY_MS = 100;
const FIRST_BACKOFF_DELAY_MS = 500;
const MAX_ERROR_COUNT = 5;

/** An error is immediate if its recognition ran for less than this. */
const IMMEDIATE_ERROR_DURATION_MS = 3_000;

/** A recognizer that reports silence sooner than this has not listened, and restarting it would loop forever. */
const MIN_SILENCE_DURATION_MS = 200;

export interface RetryState {
  /** The number of consecutive immediate errors. */
  errorCount: number;
  isOnDevice: boolean;
}

export interface RecognitionOutcome {
  errorCode: RecognitionErrorCode | null;
  durationMs: number;
  hasTranscript: boolean;
  isOffline: boolean;
}

type NextStep = { type: 'restart'; delayMs: number; retryState: RetryState } | { type: 'fail'; failure: VoiceFailure };

function isImmediateError({ errorCode, durationMs, hasTranscript }: RecognitionOutcome): boolean {
  return !hasTranscript && durationMs < (errorCode ? IMMEDIATE_ERROR_DURATION_MS : MIN_SILENCE_DURATION_MS);
}

/** Decides whether to restart or fail after a recognition has ended. */
export function getNextStep({ errorCount, isOnDevice }: RetryState, outcome: RecognitionOutcome): NextStep {
  const { errorCode, isOffline } = outcome;

  if (errorCode === 'language' && isOnDevice) {
    return { type: 'restart', delayMs: RESTART_DELAY_MS, retryState: { errorCount, isOnDevice: false } };
  }
  if (isOffline && !isOnDevice && (errorCode === 'network' || errorCode === 'language')) {
    return { type: 'fail', failure: 'offline' };
  }
  // `audio` is retried: a call can take the microphone before the audio mode reports it.
  if (errorCode === 'permission' || errorCode === 'language') {
    return { type: 'fail', failure: errorCode };
  }
  if (!isImmediateError(outcome)) {
    return { type: 'restart', delayMs: RESTART_DELAY_MS, retryState: { errorCount: 0, isOnDevice } };
  }
  if (errorCount + 1 === MAX_ERROR_COUNT) {
    return { type: 'fail', failure: errorCode ?? 'unknown' };
  }
  return {
    type: 'restart',
    delayMs: FIRST_BACKOFF_DELAY_MS * 2 ** errorCount,
    retryState: { errorCount: errorCount + 1, isOnDevice },
  };
}
