import type { PermissionName } from '../../platform/Permissions';

/** The key of the setting that switches the response on. */
export type AutoResponseName = 'autoAnswer' | 'smsReply';

export const AUTO_RESPONSE_PERMISSIONS: Record<AutoResponseName, PermissionName> = {
  autoAnswer: 'answerCalls',
  smsReply: 'sms',
};
