import type { AudioMode, AudioModeSource } from '../../platform/AudioModeSource';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ErrorReporter } from '../notices/createErrorReporter';

export interface CallService {
  /**
   * Reports whether a cellular or VoIP call is ringing or in progress: once before returning, then on each change.
   * Needs no permission. The device is observed only until the returned function is called.
   */
  watchCalls: (listener: (hasCall: boolean) => void) => Unsubscribe;
}

interface Dependencies {
  audioModeSource: AudioModeSource;
  errors: ErrorReporter;
}

export function createCallService({ audioModeSource, errors }: Dependencies): CallService {
  return {
    watchCalls(listener) {
      let hadCall: boolean | undefined;

      function handleAudioMode(audioMode: AudioMode): void {
        const hasCall = audioMode !== 'normal';
        if (hasCall !== hadCall) {
          hadCall = hasCall;
          listener(hasCall);
        }
      }

      handleAudioMode(errors.runWithFallback(audioModeSource.getAudioMode, 'normal'));
      return audioModeSource.subscribeToAudioMode(handleAudioMode);
    },
  };
}
