import { useLingui } from '@lingui/react/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { LinkRow } from '../../components/rows/LinkRow';
import { Section } from '../../components/rows/Section';
import { useStackNavigation } from '../useStackNavigation';

import { DiagnosticsRow } from './DiagnosticsRow';
import { HomeAppRow } from './HomeAppRow';

export function GeneralSection(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();

  return (
    <Section title={t`General`}>
      <HomeAppRow />
      <LinkRow icon={ArchiveRestore} title={t`Backup`} onPress={() => navigation.navigate('Backup')} />
      <DiagnosticsRow />
      <LinkRow icon={Info} title={t`About`} onPress={() => navigation.navigate('About')} />
    </Section>
  );
}
