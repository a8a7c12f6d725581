import { useLingui } from '@lingui/react/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { LOCATION_REMEDIES } from '../../components/displays/LocationPrompt';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { LinkRow } from '../../components/rows/LinkRow';
import type { Choice } from '../../components/rows/RadioGroup';
import { Section } from '../../components/rows/Section';
import { useLocationAccess } from '../../components/state/useLocationAccess';
import type { LocationAccuracy } from '../../platform/LocationSource';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

import { PlaceLanguageRow } from './PlaceLanguageRow';

export function LocationSection(): ReactNode {
  const { t } = useLingui();
  const { locationAccess } = useServices();
  const access = useLocationAccess();
  const [accuracy, setAccuracy] = useSetting('locationAccuracy');

  const accuracyChoices: Choice<LocationAccuracy>[] = [
    { value: 'high', label: t`High`, description: t`GPS, every second. Needed for speed and direction.` },
    { value: 'balanced', label: t`Balanced`, description: t`Saves battery. Speed is often missing.` },
    { value: 'low', label: t`Low`, description: t`Only enough for the place name.` },
  ];

  return (
    <Section title={t`Location`} footnote={t`Speed needs high accuracy.`}>
      {access !== 'available' && (
        <LinkRow
          icon={MapPinOff}
          title={t(LOCATION_REMEDIES[access])}
          onPress={() => void locationAccess.requestAccess()}
        />
      )}
      <PlaceLanguageRow />
      <ChoiceRow
        icon={LocateFixed}
        title={t`Accuracy`}
        choices={accuracyChoices}
        value={accuracy}
        onChange={setAccuracy}
      />
    </Section>
  );
}
