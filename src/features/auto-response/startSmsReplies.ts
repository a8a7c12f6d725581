import type { IncomingSms, SmsMessenger } from '../../platform/SmsMessenger';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { SettingsService } from '../settings/createSettingsService';

import type { ReplyLimiter } from './createReplyLimiter';
import { parseMobileNumber } from './parseMobileNumber';

export interface SmsReplyDependencies {
  smsMessenger: SmsMessenger;
  errors: ErrorReporter;
  settings: SettingsService;
  /** In the interface language. */
  getDefaultReplyText: () => string;
}

/** Replies to mobile senders as far as `replyLimiter` allows. Stopping cancels the replies not yet sent. */
export function startSmsReplies(dependencies: SmsReplyDependencies, replyLimiter: ReplyLimiter): Unsubscribe {
  const { smsMessenger, errors, settings, getDefaultReplyText } = dependencies;
  let isStopped = false;

  function getReplyText(): string {
    const customText = settings.store.getState().smsReplyText?.trim() ?? '';
    return customText === '' ? getDefaultReplyText() : customText;
  }

  async function replyToMessage({ senderAddress, subscriptionId }: IncomingSms): Promise<void> {
    const phoneNumber = await parseMobileNumber(senderAddress, await smsMessenger.getSimCountryCode(subscriptionId));
    if (phoneNumber === null) {
      return;
    }
    // Stored before sending, so that a crash in between cannot lead to a second reply.
    const isReserved = await replyLimiter.reserveReply(phoneNumber);
    if (isReserved && !isStopped) {
      await smsMessenger.sendMessage({ phoneNumber, text: getReplyText(), subscriptionId });
    }
  }

  const unsubscribe = smsMessenger.subscribeToMessages(
    (message) => void errors.runGuarded(() => replyToMessage(message), 'smsReplyFailed'),
  );

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
