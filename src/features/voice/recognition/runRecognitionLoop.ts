import type { Connectivity } from '../../../platform/Connectivity';
import type { Scheduler } from '../../../platform/Scheduler';
import type { RecognitionOptions, SpeechRecognizer } from '../../../platform/SpeechRecognizer';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import type { ErrorReporter } from '../../notices/createErrorReporter';

import { createUtteranceCollector, type UtteranceListener } from './createUtteranceCollector';
import { getNextStep, type RecognitionOutcome, type RetryState } from './getNextStep';
import type { VoiceFailure } from './VoiceFailure';

export interface RecognitionLoopDependencies {
  connectivity: Connectivity;
  scheduler: Scheduler;
  speechRecognizer: SpeechRecognizer;
  errors: ErrorReporter;
}

export interface RecognitionLoopListener extends UtteranceListener {
  onFailure: (failure: VoiceFailure) => void;
}

/** Keeps recognition running, by restarting it whenever it ends, until it fails or the returned function is called. */
export function runRecognitionLoop(
  { connectivity, scheduler, speechRecognizer, errors }: RecognitionLoopDependencies,
  options: RecognitionOptions,
  listener: RecognitionLoopListener,
): Unsubscribe {
  let retryState: RetryState = { errorCount: 0, isOnDevice: options.isOnDevice };
  let isStopped = false;
  /** Cancels the running recognition or the pending restart. */
  let cancelStep: (() => void) | undefined;

  async function handleEnd(outcome: Omit<RecognitionOutcome, 'isOffline'>): Promise<void> {
    const isOffline = outcome.errorCode !== null && (await errors.runGuarded(connectivity.isOnline)) === false;
    if (isStopped) {
      return;
    }
    const step = getNextStep(retryState, { ...outcome, isOffline });
    if (step.type === 'fail') {
      listener.onFailure(step.failure);
    } else {
      retryState = step.retryState;
      cancelStep = scheduler.scheduleTimeout(startRecognition, step.delayMs);
    }
  }

  function startRecognition(): void {
    const startedAtMs = scheduler.getElapsedMs();
    const collector = createUtteranceCollector(listener);
    let hasTranscript = false;

    try {
      cancelStep = speechRecognizer.startRecognition(
        { ...options, isOnDevice: retryState.isOnDevice },
        {
          onResult(result) {
            hasTranscript ||= result.transcripts.some(Boolean);
            collector.addResult(result);
          },
          onEnd(errorCode) {
            if (errorCode === null) {
              collector.flushUtterance();
            } else {
              // The error may have truncated the utterance, leaving "six" of "sixteen".
              listener.onDiscard();
            }
            void handleEnd({ errorCode, hasTranscript, durationMs: scheduler.getElapsedMs() - startedAtMs });
          },
        },
      );
    } catch (error) {
      errors.reportError(error);
      void handleEnd({ errorCode: 'unknown', hasTranscript, durationMs: 0 });
    }
  }

  startRecognition();
  return () => {
    isStopped = true;
    cancelStep?.();
  };
}
