import { getTimes } from 'suncalc';

import type { ThemeName } from './ThemeColors';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type Daylight = { type: 'polarDay' | 'polarNight' } | { type: 'interval'; sunrise: Date; sunset: Date };

/** Describes the solar day that contains `date` at the coordinates. The phone's time zone has no effect on it. */
export function getDaylight(date: Date, { latitude, longitude }: Coordinates): Daylight {
  const { sunrise, sunset, alwaysUp } = getTimes(date, latitude, longitude);
  if (sunrise && sunset) {
    return { type: 'interval', sunrise, sunset };
  }
  return { type: alwaysUp ? 'polarDay' : 'polarNight' };
}

export function getThemeBySun(date: Date, coordinates: Coordinates): ThemeName {
  const daylight = getDaylight(date, coordinates);
  const isSunUp =
    daylight.type === 'interval' ? date >= daylight.sunrise && date < daylight.sunset : daylight.type === 'polarDay';
  return isSunUp ? 'day' : 'night';
}
