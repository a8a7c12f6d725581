import type { ReactNode } from 'react';

import type { Size } from '../../features/buttons/gridLayout';
import { formatDayAndMonth } from '../../features/displays/clockFormats';
import type { DisplayFormats } from '../../features/settings/Settings';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';
import { FittedValue } from '../text/FittedValue';

import { useFocusedValue } from './useFocusedValue';

interface Props {
  formatOverrides?: Partial<DisplayFormats>;
  maxSize: Size;
}

export function DayAndMonth({ formatOverrides, maxSize }: Props): ReactNode {
  const { clock, platform } = useServices();
  const [dateStyle] = useSetting('dateStyle');
  const text = useFocusedValue(clock.subscribeToMinutes, () =>
    formatDayAndMonth(platform.deviceInfo.getLocalDate(Date.now()), formatOverrides?.dateStyle ?? dateStyle),
  );
  return <FittedValue text={text} maxSize={maxSize} />;
}
