import type { AudioMode, AudioModeSource } from '../../platform/AudioModeSource';
import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { PhoneState } from '../../platform/Telephony';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { SettingsService } from '../settings/createSettingsService';

import { answerCall, type AnswerCallDependencies } from './answerCall';

export interface AutoAnswerDependencies extends AnswerCallDependencies {
  audioModeSource: AudioModeSource;
  scheduler: Scheduler;
  settings: SettingsService;
}

/** Answers each call that starts ringing while there is no other call. Stopping cancels a pending answer. */
export function startAutoAnswer(dependencies: AutoAnswerDependencies): Unsubscribe {
  const { audioModeSource, scheduler, telephony, errors, settings } = dependencies;
  // An unknown audio mode counts as a call, so that answering never interrupts one.
  let hasOtherCall = errors.runWithFallback(audioModeSource.getAudioMode, 'inCall') !== 'normal';
  let previousPhoneState: PhoneState = 'idle';
  let cancelAnswer: CancelTimeout | undefined;

  function handleAudioMode(audioMode: AudioMode): void {
    // A ringing cellular call replaces the audio mode of a VoIP call that is still in progress.
    if (audioMode !== 'ringing') {
      hasOtherCall = audioMode === 'inCall';
    }
  }

  async function answerIfStillRinging(): Promise<void> {
    if (!hasOtherCall && telephony.isRinging()) {
      await answerCall(dependencies);
    }
  }

  function handlePhoneState(phoneState: PhoneState): void {
    if (phoneState !== 'ringing') {
      cancelAnswer?.();
    } else if (previousPhoneState === 'idle' && !hasOtherCall) {
      const delayMs = settings.store.getState().autoAnswerDelaySec * 1000;
      cancelAnswer = scheduler.scheduleTimeout(() => void errors.runGuarded(answerIfStillRinging), delayMs);
    }
    previousPhoneState = phoneState;
  }

  const unsubscribeFromAudioMode = audioModeSource.subscribeToAudioMode(handleAudioMode);
  const unsubscribeFromPhoneState = telephony.subscribeToPhoneState(handlePhoneState);

  return () => {
    cancelAnswer?.();
    unsubscribeFromAudioMode();
    unsubscribeFromPhoneState();
  };
}
