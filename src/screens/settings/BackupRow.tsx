import { useLingui } from '@lingui/react/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { LinkRow } from '../../components/rows/LinkRow';
import { useStackNavigation } from '../useStackNavigation';

export function BackupRow(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();

  return <LinkRow icon={ArchiveRestore} title={t`Backup`} onPress={() => navigation.navigate('Backup')} />;
}
