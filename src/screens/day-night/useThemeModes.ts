import { useLingui } from '@lingui/react/macro';
import { useStore } from 'zustand';

import type { Choice } from '../../components/rows/RadioGroup';
import type { ThemeMode } from '../../features/settings/Settings';
import { getEffectiveThemeMode } from '../../features/theme/createAutomaticThemeService';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

/** Returns the modes to choose from, and the one that applies on this phone. */
export function useThemeModes(): { choices: Choice<ThemeMode>[]; mode: ThemeMode } {
  const { t } = useLingui();
  const [themeMode] = useSetting('themeMode');
  const hasLightSensor = useStore(useServices().automaticTheme.store, (state) => state.hasLightSensor);

  return {
    mode: getEffectiveThemeMode(themeMode, hasLightSensor),
    choices: [
      {
        value: 'sensor',
        label: t`Light sensor`,
        description: hasLightSensor ? t`Also turns dark in tunnels` : t`This phone has no light sensor`,
        isDisabled: !hasLightSensor,
      },
      { value: 'time', label: t`Time of day` },
      { value: 'sun', label: t`Sunrise and sunset` },
      { value: 'off', label: t`Off`, description: t`Day colours and the phone’s own brightness` },
    ],
  };
}
