import { useLingui } from '@lingui/react/macro';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import type { Settings } from '../../features/settings/Settings';
import { DEFAULT_SMS_REPLY } from '../../i18n/defaultSmsReply';
import { getAnswerDelayMessage } from '../auto-response/getAnswerDelayMessage';

/** Names the settings of a backup with which the phone acts, or can be used, without its owner. */
export function AutomationSection({ settings }: { settings: Settings }): ReactNode {
  const { t } = useLingui();
  const { autoAnswer, autoAnswerDelaySec, smsReply, triggerOnPower, unlockOnStart } = settings;
  const replyText = settings.smsReplyText ?? t(DEFAULT_SMS_REPLY);
  if (!autoAnswer && !smsReply && !unlockOnStart) {
    return null;
  }

  return (
    <Section title={t`Switched on in this backup`}>
      {autoAnswer && (
        <RowContent
          icon={PhoneIncoming}
          title={t`Answer calls automatically`}
          description={t(getAnswerDelayMessage(autoAnswerDelaySec))}
        />
      )}
      {autoAnswer && triggerOnPower && (
        <RowContent
          icon={TriangleAlert}
          iconColor="errorText"
          title={t`Calls are answered on any charger`}
          description={t`When power starts dock mode, every charger counts as your car. Calls are then also answered at your desk or bedside, and the caller hears the room.`}
        />
      )}
      {smsReply && <RowContent icon={MessageSquareReply} title={t`Reply to SMS`} description={t`“${replyText}”`} />}
      {unlockOnStart && (
        <RowContent
          icon={LockOpen}
          title={t`Unlock on start`}
          description={t`Skips the lock screen. In dock mode, your buttons work without your PIN.`}
        />
      )}
    </Section>
  );
}
