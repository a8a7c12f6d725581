import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { SetupScreen } from '../../components/layout/SetupScreen';

import { ButtonSection } from './ButtonSection';
import { DisplaySection } from './DisplaySection';
import { DockModeSection } from './DockModeSection';
import { DrivingSection } from './DrivingSection';
import { GeneralSection } from './GeneralSection';
import { LocationSection } from './LocationSection';
import { ProSection } from './ProSection';

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <SetupScreen title={t`Settings`}>
      <ButtonSection />
      <DockModeSection />
      <DisplaySection />
      <LocationSection />
      <DrivingSection />
      <ProSection />
      <GeneralSection />
    </SetupScreen>
  );
}
