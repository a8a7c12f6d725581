import type { Unsubscribe } from './Unsubscribe';

/** Has no body: the native module never reads it. */
export interface IncomingSms {
  /** As the network delivers it: an international or national number, a short code or a name. */
  senderAddress: string;
  /** Identifies the SIM that received the message. */
  subscriptionId: number;
}

export interface OutgoingSms {
  /** In E.164 format. */
  phoneNumber: string;
  text: string;
  subscriptionId: number;
}

/** Needs the `sms` permission. RCS and messenger chats do not pass through it. */
export interface SmsMessenger {
  subscribeToMessages: (listener: (message: IncomingSms) => void) => Unsubscribe;
  /** Returns the ISO 3166 alpha-2 code of the SIM's home country, or null if it is unknown. */
  getSimCountryCode: (subscriptionId: number) => Promise<string | null>;
  /** Splits a long text into parts. Resolves once Android has queued the message, which does not confirm delivery. */
  sendMessage: (message: OutgoingSms) => Promise<void>;
}
