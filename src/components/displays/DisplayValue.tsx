import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Size } from '../../features/buttons/gridLayout';
import type { DisplayType } from '../../features/displays/DisplayType';
import type { DisplayFormats } from '../../features/settings/Settings';
import { useServices } from '../../services/ServicesContext';
import { FittedValue } from '../text/FittedValue';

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

const YEAR_PATTERN = /\/?\d{4}$/;

interface Props {
  type: DisplayType;
  formatOverrides?: Partial<DisplayFormats>;
  maxSize: Size;
}

/** The live value of one display. It is a component of its own so that a new value renders nothing else. */
export function DisplayValue({ type, formatOverrides, maxSize }: Props): ReactNode {
  const text = useDisplayValue(type, formatOverrides);
  const isWarning = useStore(useServices().speedAlert.store, (state) => type === 'speed' && state.isWarning);
  if (type === 'date' && maxSize.width < MIN_FULL_DATE_WIDTH) {
    return <FittedValue text={text.replace(YEAR_PATTERN, '')} maxSize={maxSize} />;
  }
  const Value = isWarning ? SpeedWarning : FittedValue;
  return <Value text={text} sizingText={SIZING_TEXTS[type]} maxSize={maxSize} />;
}
