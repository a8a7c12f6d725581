import { useLingui } from '@lingui/react/macro';
import Gauge from 'lucide-react-native/icons/gauge';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { LinkRow } from '../../components/rows/LinkRow';
import { Section } from '../../components/rows/Section';
import { SPEED_UNIT_SYMBOLS } from '../../features/displays/units';
import { LANGUAGES } from '../../features/settings/Settings';
import { useSetting } from '../../services/useSetting';
import { LANGUAGE_NAMES } from '../languageNames';
import { useStackNavigation } from '../useStackNavigation';

import { OrientationRows } from './OrientationRows';
import { ThemeRows } from './ThemeRows';

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function DisplaySection(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const [language, setLanguage] = useSetting('language');
  const [speedUnit] = useSetting('speedUnit');
  const [altitudeUnit] = useSetting('altitudeUnit');

  return (
    <Section title={t`Display`}>
      <ThemeRows />
      <OrientationRows />
      <LinkRow
        icon={Gauge}
        title={t`Units`}
        valueText={`${SPEED_UNIT_SYMBOLS[speedUnit]}, ${altitudeUnit}`}
        onPress={() => navigation.navigate('UnitSettings')}
      />
      <ChoiceRow
        icon={Languages}
        title={t`Language`}
        choices={LANGUAGE_CHOICES}
        value={language}
        onChange={setLanguage}
      />
    </Section>
  );
}
