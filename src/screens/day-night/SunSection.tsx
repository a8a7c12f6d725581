import { useLingui } from '@lingui/react/macro';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import { formatTime } from '../../features/displays/clockFormats';
import { getDaylight } from '../../features/theme/daylight';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

import { SwitchHoursSection } from './SwitchHoursSection';

export function SunSection(): ReactNode {
  const { t } = useLingui();
  const { coarsePosition, platform } = useServices();
  const position = useStore(coarsePosition.store);
  const [clockFormat] = useSetting('clockFormat');

  if (!position) {
    return <SwitchHoursSection footnote={t`These times apply until the Dock has found your location.`} />;
  }

  const { sunrise, sunset } = getDaylight(new Date(), position);

  function formatSunTime(date: Date | null): string {
    return date ? formatTime(platform.deviceInfo.getLocalDate(date.getTime()), clockFormat) : t`Not today`;
  }

  return (
    <Section
      title={t`Today`}
      footnote={t`Calculated on this phone from your last position, which is stored rounded to about 10 km.`}
    >
      <RowContent icon={Sunrise} title={t`Sunrise`} valueText={formatSunTime(sunrise)} />
      <RowContent icon={Sunset} title={t`Sunset`} valueText={formatSunTime(sunset)} />
    </Section>
  );
}
