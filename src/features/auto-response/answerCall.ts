import type { AudioOutput } from '../../platform/AudioOutput';
import type { Telephony } from '../../platform/Telephony';
import type { ErrorReporter } from '../notices/createErrorReporter';

export interface AnswerCallDependencies {
  audioOutput: AudioOutput;
  telephony: Telephony;
  errors: ErrorReporter;
}

/** Resolves to whether the speaker was requested. */
async function requestSpeakerIfNeeded(audioOutput: AudioOutput): Promise<boolean> {
  const { isHeadsetConnected, isSpeakerOn } = await audioOutput.getState();
  if (isHeadsetConnected || isSpeakerOn) {
    return false;
  }
  await audioOutput.setSpeakerOn(true);
  return true;
}

/**
 * Answers the ringing call and, once it is connected, requests the speaker unless a headset is connected. The request
 * is withdrawn when the call ends, even if dock mode has ended by then, because it would apply to later calls too.
 */
export async function answerCall({ audioOutput, telephony, errors }: AnswerCallDependencies): Promise<void> {
  let speakerRequest: Promise<boolean | undefined> | undefined;

  async function withdrawSpeakerRequest(): Promise<void> {
    if (await speakerRequest) {
      await audioOutput.setSpeakerOn(false);
    }
  }

  const unsubscribe = telephony.subscribeToPhoneState((phoneState) => {
    if (phoneState === 'offHook') {
      speakerRequest ??= errors.runGuarded(() => requestSpeakerIfNeeded(audioOutput));
    } else if (phoneState === 'idle') {
      unsubscribe();
      void errors.runGuarded(withdrawSpeakerRequest);
    }
  });

  try {
    await telephony.answerRingingCall();
  } catch (error) {
    unsubscribe();
    throw error;
  }
}
