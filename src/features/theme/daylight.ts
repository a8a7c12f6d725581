import { getTimes } from 'suncalc';

import type { Coordinates } from '../location/Coordinates';

import type { ThemeName } from './ThemeColors';

const MINUTE_MS = 60_000;

/** Polar days and nights have neither time. The days on which the polar day begins and ends have only one. */
export interface Daylight {
  sunrise: Date | null;
  sunset: Date | null;
  isPolarNight: boolean;
}

/** The theme changes on the minute, so that it does so at the time that Settings shows. */
function roundToMinute(date: Date | null): Date | null {
  return date && new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS);
}

/** Describes the solar day that contains `date` at the coordinates. The phone's time zone has no effect on it. */
export function getDaylight(date: Date, { latitude, longitude }: Coordinates): Daylight {
  const { sunrise, sunset, alwaysDown = false } = getTimes(date, latitude, longitude);
  return { sunrise: roundToMinute(sunrise), sunset: roundToMinute(sunset), isPolarNight: alwaysDown };
}

export function getThemeBySun(date: Date, coordinates: Coordinates): ThemeName {
  const { sunrise, sunset, isPolarNight } = getDaylight(date, coordinates);
  const isBeforeSunrise = sunrise !== null && date < sunrise;
  const isAfterSunset = sunset !== null && date >= sunset;
  return isPolarNight || isBeforeSunrise || isAfterSunset ? 'night' : 'day';
}
