import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { LinkRow } from '../../components/rows/LinkRow';
import { useStackNavigation } from '../useStackNavigation';

export function AboutRow(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  return <LinkRow icon={Info} title={t`About`} onPress={() => navigation.navigate('About')} />;
}
