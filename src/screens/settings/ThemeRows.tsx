import { useLingui } from '@lingui/react/macro';
import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { LinkRow } from '../../components/rows/LinkRow';
import { useThemeModes } from '../day-night/useThemeModes';
import { useStackNavigation } from '../useStackNavigation';

export function ThemeRows(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const { choices, mode } = useThemeModes();

  return (
    <>
      <LinkRow
        icon={SunMoon}
        title={t`Day and night`}
        valueText={choices.find((choice) => choice.value === mode)?.label}
        onPress={() => navigation.navigate('DayNight')}
      />
      <LinkRow icon={Palette} title={t`Colours`} onPress={() => navigation.navigate('Colors')} />
    </>
  );
}
