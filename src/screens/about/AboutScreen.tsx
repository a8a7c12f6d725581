import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { SetupScreen } from '../../components/layout/SetupScreen';
import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import { useServices } from '../../services/ServicesContext';

import { CREDITS } from './credits';
import { PrivacyPolicyRow } from './PrivacyPolicyRow';

export function AboutScreen(): ReactNode {
  const { t } = useLingui();
  const version = useServices().platform.deviceInfo.getAppVersion();

  return (
    <SetupScreen title={t`About`}>
      <Section
        footnote={t`To name the place, the app sends your position, rounded to about 100 m, to its own server. The server does not store it.`}
      >
        <RowContent title="Car Dock" valueText={t`Version ${version}`} />
        <PrivacyPolicyRow />
      </Section>
      <Section title={t`Data sources`}>
        {CREDITS.map(({ title, attribution, url }) => (
          <RowContent key={url} title={t(title)} description={`${attribution}\n${url}`} />
        ))}
      </Section>
    </SetupScreen>
  );
}
