import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Section } from '../../components/rows/Section';

import { AboutRow } from './AboutRow';
import { BackupRow } from './BackupRow';
import { DiagnosticsRow } from './DiagnosticsRow';
import { HomeAppRow } from './HomeAppRow';

export function GeneralSection(): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`General`}>
      <HomeAppRow />
      <BackupRow />
      <DiagnosticsRow />
      <AboutRow />
    </Section>
  );
}
