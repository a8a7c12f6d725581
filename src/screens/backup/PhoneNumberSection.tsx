import { useLingui } from '@lingui/react/macro';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import type { BackupSummary } from '../../features/backup/summarizeBackup';

import { useButtonNames } from './useButtonNames';

export function PhoneNumberSection({ dialingButtons }: Pick<BackupSummary, 'dialingButtons'>): ReactNode {
  const { t } = useLingui();
  const buttonNames = useButtonNames(dialingButtons.map(({ button }) => button));

  return (
    dialingButtons.length > 0 && (
      <Section title={t`Numbers that buttons dial`}>
        {dialingButtons.map(({ phoneNumber }, index) => (
          <RowContent key={index} icon={Phone} title={phoneNumber} description={buttonNames[index]} />
        ))}
      </Section>
    )
  );
}
