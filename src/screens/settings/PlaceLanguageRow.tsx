import { useLingui } from '@lingui/react/macro';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { PLACE_LANGUAGES, type PlaceLanguage } from '../../features/settings/Settings';
import { useSetting } from '../../services/useSetting';
import { LANGUAGE_NAMES } from '../languageNames';

export function PlaceLanguageRow(): ReactNode {
  const { t } = useLingui();
  const [placeLanguage, setPlaceLanguage] = useSetting('placeLanguage');
  const labels: Record<PlaceLanguage, string> = { auto: t`Local language`, ...LANGUAGE_NAMES };

  return (
    <ChoiceRow
      icon={Signpost}
      title={t`Place names`}
      choices={PLACE_LANGUAGES.map((value) => ({ value, label: labels[value] }))}
      value={placeLanguage}
      onChange={setPlaceLanguage}
    />
  );
}
