import { useLingui } from '@lingui/react/macro';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';

import { Section } from '../../components/rows/Section';
import { useSetting } from '../../services/useSetting';

import { TimeRow } from './TimeRow';

export function SwitchHoursSection({ footnote }: { footnote?: string }): ReactNode {
  const { t } = useLingui();
  const [dayStart, setDayStart] = useSetting('dayStart');
  const [nightStart, setNightStart] = useSetting('nightStart');

  return (
    <Section
      title={t`Switch hours`}
      footnote={dayStart === nightStart ? t`Both times are the same, so it stays day.` : footnote}
    >
      <TimeRow icon={Sunrise} title={t`Day begins`} timeOfDay={dayStart} onChange={setDayStart} />
      <TimeRow icon={Sunset} title={t`Night begins`} timeOfDay={nightStart} onChange={setNightStart} />
    </Section>
  );
}
