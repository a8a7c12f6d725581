import { useLingui } from '@lingui/react/macro';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { useRequirements } from '../../components/requirements/useRequirements';
import { LinkRow } from '../../components/rows/LinkRow';
import { useStackNavigation } from '../useStackNavigation';

export function DiagnosticsRow(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const missingCount = useRequirements().filter(({ status }) => status !== 'granted').length;

  return (
    <LinkRow
      icon={Stethoscope}
      title={t`Diagnostics`}
      valueText={missingCount > 0 ? t`${missingCount} to check` : undefined}
      onPress={() => navigation.navigate('Diagnostics')}
    />
  );
}
