import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ACTION_ICONS } from '../../components/button-face/actionIcons';
import { useFormatChoices } from '../../components/displays/useFormatChoices';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { Section } from '../../components/rows/Section';
import { DISPLAY_TYPES, FORMAT_KEYS, type DisplayType } from '../../features/displays/DisplayType';
import { ACTION_TITLES } from '../../i18n/actionTitles';
import { useSetting } from '../../services/useSetting';

function FormatRow({ displayType }: { displayType: DisplayType }): ReactNode {
  const { t } = useLingui();
  const formatKey = FORMAT_KEYS[displayType];
  const choices = useFormatChoices()[formatKey];
  const [format, setFormat] = useSetting(formatKey);

  return (
    <ChoiceRow
      icon={ACTION_ICONS[displayType]}
      title={t(ACTION_TITLES[displayType])}
      choices={choices}
      value={format}
      onChange={setFormat}
    />
  );
}

export function UnitSettingsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <SetupScreen title={t`Units and formats`}>
      <Section>
        {DISPLAY_TYPES.map((displayType) => (
          <FormatRow key={displayType} displayType={displayType} />
        ))}
      </Section>
    </SetupScreen>
  );
}
