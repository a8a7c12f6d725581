import type { ReactNode } from 'react';

import type { Size } from '../../features/buttons/gridLayout';
import type { DisplayType } from '../../features/displays/DisplayType';
import type { DisplayFormats } from '../../features/settings/Settings';
import { FittedValue } from '../text/FittedValue';

import { useDisplayValue } from './useDisplayValue';

/** The widest usual value of each display. */
const SIZING_TEXTS: Record<DisplayType, string> = {
  speed: '000',
  direction: 'NW',
  altitude: '000 m',
  time: '00:00',
  date: '00.00.0000',
};

interface Props {
  type: DisplayType;
  formatOverrides?: Partial<DisplayFormats>;
  maxSize: Size;
}

/** The live value of one display. It is a component of its own so that a new value renders nothing else. */
export function DisplayValue({ type, formatOverrides, maxSize }: Props): ReactNode {
  const text = useDisplayValue(type, formatOverrides);
  return <FittedValue text={text} sizingText={SIZING_TEXTS[type]} maxSize={maxSize} />;
}
