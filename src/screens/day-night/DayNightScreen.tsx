import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { SetupScreen } from '../../components/layout/SetupScreen';
import { RadioGroup } from '../../components/rows/RadioGroup';
import { Section } from '../../components/rows/Section';
import { useSetting } from '../../services/useSetting';

import { BrightnessSection } from './BrightnessSection';
import { LightSensorSection } from './LightSensorSection';
import { SunSection } from './SunSection';
import { SwitchHoursSection } from './SwitchHoursSection';
import { useThemeModes } from './useThemeModes';

export function DayNightScreen(): ReactNode {
  const { t } = useLingui();
  const { choices, mode } = useThemeModes();
  const [, setThemeMode] = useSetting('themeMode');

  return (
    <SetupScreen title={t`Day and night`}>
      <Section title={t`Switch automatically`}>
        <RadioGroup choices={choices} value={mode} onChange={setThemeMode} />
      </Section>
      {mode === 'sensor' && <LightSensorSection />}
      {mode === 'time' && <SwitchHoursSection />}
      {mode === 'sun' && <SunSection />}
      {mode !== 'off' && <BrightnessSection />}
    </SetupScreen>
  );
}
