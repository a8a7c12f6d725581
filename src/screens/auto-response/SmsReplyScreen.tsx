import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { SetupScreen } from '../../components/layout/SetupScreen';
import { Section } from '../../components/rows/Section';

import { AutoResponseSwitch } from './AutoResponseSwitch';
import { ReplyTextEditor } from './ReplyTextEditor';
import { useAutoResponse } from './useAutoResponse';

export function SmsReplyScreen(): ReactNode {
  const { t } = useLingui();
  const smsReply = useAutoResponse('smsReply');

  return (
    <SetupScreen title={t`Reply to SMS`}>
      <Section footnote={t`RCS chats and messengers such as WhatsApp or Signal are not answered.`}>
        <AutoResponseSwitch
          title={t`Reply automatically`}
          descriptions={{
            granted: t`Only in dock mode.`,
            denied: t`Only in dock mode. Needs the SMS permission to see the sender and reply. Your messages are never read.`,
            blocked: t`Android has blocked the SMS permission for this app. In App info, you may first have to choose “Allow restricted settings” from the menu.`,
            unsupported: t`This device can’t send SMS.`,
            undeclared: t`This version of the app has no SMS permissions, because Google Play must approve them.`,
          }}
          control={smsReply}
          onChange={(isOn) => void smsReply.setIsOn(isOn)}
        />
      </Section>
      <Section
        footnote={t`Only mobile numbers get a reply, each at most once in 10 minutes. Your provider’s SMS charges apply.`}
      >
        <ReplyTextEditor />
      </Section>
    </SetupScreen>
  );
}
