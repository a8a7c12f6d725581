import { msg } from '@lingui/core/macro';

export const DEFAULT_SMS_REPLY = msg({
  message: 'I am driving and will get back to you later. This is an automatic reply.',
  comment: 'Use only the GSM alphabet: one typographic apostrophe cuts an SMS from 160 to 70 characters.',
});
