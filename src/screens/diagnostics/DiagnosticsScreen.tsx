import { useLingui } from '@lingui/react/macro';
import { partition } from 'es-toolkit/array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { SetupScreen } from '../../components/layout/SetupScreen';
import { RequirementRow } from '../../components/requirements/RequirementRow';
import { useRequirements } from '../../components/requirements/useRequirements';
import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';

import { DeviceProblemSection } from './DeviceProblemSection';
import { DockEventSection } from './DockEventSection';

export function DiagnosticsScreen(): ReactNode {
  const { t } = useLingui();
  const requirements = useRequirements();
  const [grantedRequirements, missingRequirements] = partition(requirements, ({ status }) => status === 'granted');

  return (
    <SetupScreen title={t`Diagnostics`}>
      <DeviceProblemSection />
      <Section title={t`Permissions`}>
        {requirements.length === 0 && (
          <RowContent icon={CircleCheck} title={t`Nothing that is switched on needs a permission.`} />
        )}
        {[...missingRequirements, ...grantedRequirements].map((requirement) => (
          <RequirementRow key={requirement.permissionName} {...requirement} />
        ))}
      </Section>
      <DockEventSection />
    </SetupScreen>
  );
}
