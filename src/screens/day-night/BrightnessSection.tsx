import { useLingui } from '@lingui/react/macro';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import type { RowProps } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import { SliderRow } from '../../components/rows/SliderRow';
import { MIN_BRIGHTNESS } from '../../features/theme/getWindowBrightness';
import { useSetting } from '../../services/useSetting';

interface Props extends RowProps {
  settingKey: 'dayBrightness' | 'nightBrightness';
}

function BrightnessRow({ settingKey, ...rowProps }: Props): ReactNode {
  const { t } = useLingui();
  const [brightness, setBrightness] = useSetting(settingKey);
  return (
    <SliderRow
      {...rowProps}
      value={Math.round(Math.max(MIN_BRIGHTNESS, brightness) * 100)}
      min={MIN_BRIGHTNESS * 100}
      max={100}
      step={5}
      formatValue={(percent) => t`${percent}%`}
      onChange={(percent) => setBrightness(percent / 100)}
    />
  );
}

export function BrightnessSection(): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Brightness`} footnote={t`Applies to Car Dock only. Other apps keep the phone’s brightness.`}>
      <BrightnessRow icon={Sun} title={t`By day`} settingKey="dayBrightness" />
      <BrightnessRow icon={Moon} title={t`At night`} settingKey="nightBrightness" />
    </Section>
  );
}
