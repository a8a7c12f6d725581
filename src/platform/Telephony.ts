import type { Unsubscribe } from './Unsubscribe';

/** `offHook`: a call is dialling, active or on hold. A second, waiting call changes it to `ringing`. */
export type PhoneState = 'idle' | 'ringing' | 'offHook';

/** The cellular calls of all SIMs. Every method needs the `answerCalls` permission. */
export interface Telephony {
  /** Reads the current state, which events report only after a delay. */
  isRinging: () => boolean;
  /** Reports changes only, and may report the same state more than once. */
  subscribeToPhoneState: (listener: (phoneState: PhoneState) => void) => Unsubscribe;
  /** Answers with audio only, even a video call. Has no effect if no call is ringing. */
  answerRingingCall: () => Promise<void>;
}
