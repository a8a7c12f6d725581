import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ACTION_ICONS } from '../../components/button-face/actionIcons';
import { useFormatChoices } from '../../components/displays/useFormatChoices';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { Section } from '../../components/rows/Section';
import { FORMAT_KEYS, type DisplayType } from '../../features/displays/DisplayType';
import type { DisplayFormats } from '../../features/settings/Settings';

interface Props {
  displayType: DisplayType;
  formatOverrides: Partial<DisplayFormats>;
  onChange: (formatOverrides: Partial<DisplayFormats>) => void;
}

export function FormatSection({ displayType, formatOverrides, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const formatKey = FORMAT_KEYS[displayType];
  const formatChoices = useFormatChoices()[formatKey];

  return (
    <Section>
      <ChoiceRow
        icon={ACTION_ICONS[displayType]}
        title={t`Unit or format`}
        choices={[{ value: undefined, label: t`As in Settings` }, ...formatChoices]}
        value={formatOverrides[formatKey]}
        onChange={(format) => onChange(format ? { [formatKey]: format } : {})}
      />
    </Section>
  );
}
