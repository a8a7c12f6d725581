import { useLingui } from '@lingui/react/macro';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';

import { LinkRow } from '../../components/rows/LinkRow';
import { useSetting } from '../../services/useSetting';
import { useStackNavigation } from '../useStackNavigation';

import { getAnswerDelayMessage } from './getAnswerDelayMessage';
import { useAutoResponse, type AutoResponseControl } from './useAutoResponse';

/** The Settings rows that lead to auto-answer and to the SMS reply. */
export function AutoResponseRows(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const autoAnswer = useAutoResponse('autoAnswer');
  const smsReply = useAutoResponse('smsReply');
  const [delaySec] = useSetting('autoAnswerDelaySec');

  function getValueText({ isOn, permissionStatus }: AutoResponseControl, enabledText: string): string {
    if (!isOn) {
      return t`Off`;
    }
    return permissionStatus === 'granted' ? enabledText : t`No permission`;
  }

  return (
    <>
      <LinkRow
        icon={PhoneIncoming}
        title={t`Answer calls`}
        valueText={getValueText(autoAnswer, t(getAnswerDelayMessage(delaySec)))}
        onPress={() => navigation.navigate('AutoAnswer')}
      />
      <LinkRow
        icon={MessageSquareReply}
        title={t`Reply to SMS`}
        valueText={getValueText(smsReply, t`On`)}
        onPress={() => navigation.navigate('SmsReply')}
      />
    </>
  );
}
