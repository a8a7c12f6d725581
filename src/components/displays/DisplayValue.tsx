import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Size } from '../../features/buttons/gridLayout';
import type { DisplayType } from '../../features/displays/DisplayType';
import type { DisplayFormats } from '../../features/settings/Settings';
import { useServices } from '../../services/ServicesContext';
import { FittedValue } from '../text/FittedValue';

import { DayAndMonth } from './DayAndMonth';
import { SpeedWarning } from './SpeedWarning';
import { useDisplayValue } from './useDisplayValue';

/** The widest usual value of each display. */
const SIZING_TEXTS: Record<DisplayType, string> = {
  speed: '000',
  direction: 'NW',
  altitude: '000 m',
  time: '00:00',
  date: '00.00.0000',
};

/** In dp. In less width, a date with its year would be smaller than 16 sp. */
const MIN_FULL_DATE_WIDTH = 84;

interface Props {
  type: DisplayType;
  formatOverrides?: Partial<DisplayFormats>;
  maxSize: Size;
}

function PlainValue({ type, formatOverrides, maxSize }: Props): ReactNode {
  const text = useDisplayValue(type, formatOverrides);
  return <FittedValue text={text} sizingText={SIZING_TEXTS[type]} maxSize={maxSize} />;
}

function SpeedValue({ formatOverrides, maxSize }: Props): ReactNode {
  const text = useDisplayValue('speed', formatOverrides);
  const isWarning = useStore(useServices().speedAlert.store, (state) => state.isWarning);
  const Value = isWarning ? SpeedWarning : FittedValue;
  return <Value text={text} sizingText={SIZING_TEXTS.speed} maxSize={maxSize} />;
}

/** The live value of one display. A new value renders nothing outside this component. */
export function DisplayValue(props: Props): ReactNode {
  if (props.type === 'speed') {
    return <SpeedValue {...props} />;
  }
  if (props.type === 'date' && props.maxSize.width < MIN_FULL_DATE_WIDTH) {
    return <DayAndMonth {...props} />;
  }
  return <PlainValue {...props} />;
}
