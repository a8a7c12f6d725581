import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useAnswerOnPowerConfirmation } from '../../components/auto-response/useAnswerOnPowerConfirmation';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { Section } from '../../components/rows/Section';
import { SliderRow } from '../../components/rows/SliderRow';
import { MAX_AUTO_ANSWER_DELAY_SEC } from '../../features/settings/Settings';
import { useSetting } from '../../services/useSetting';

import { AutoResponseSwitch } from './AutoResponseSwitch';
import { getAnswerDelayMessage } from './getAnswerDelayMessage';
import { useAutoResponse } from './useAutoResponse';

export function AutoAnswerScreen(): ReactNode {
  const { t } = useLingui();
  const autoAnswer = useAutoResponse('autoAnswer');
  const [delaySec, setDelaySec] = useSetting('autoAnswerDelaySec');
  const { confirmChange, confirmationDialog } = useAnswerOnPowerConfirmation();

  return (
    <SetupScreen title={t`Answer calls`}>
      <Section footnote={t`Nothing is answered while you are on another call. Messenger calls are never answered.`}>
        <AutoResponseSwitch
          title={t`Answer automatically`}
          descriptions={{
            granted: t`Only in dock mode.`,
            denied: t`Only in dock mode. Needs the Phone permission to detect and answer calls.`,
            blocked: t`Android has blocked the Phone permission for this app.`,
            unsupported: t`This device can’t receive phone calls.`,
          }}
          control={autoAnswer}
          onChange={(isOn) => confirmChange({ autoAnswer: isOn }, () => void autoAnswer.setIsOn(isOn))}
        />
      </Section>
      <Section
        footnote={t`The camera stays off. Without a headset or hands-free kit the call goes to the speaker, if your phone allows it.`}
      >
        <SliderRow
          title={t`When to answer`}
          value={delaySec}
          min={0}
          max={MAX_AUTO_ANSWER_DELAY_SEC}
          step={1}
          formatValue={(value) => t(getAnswerDelayMessage(value))}
          onChange={setDelaySec}
        />
      </Section>
      {confirmationDialog}
    </SetupScreen>
  );
}
