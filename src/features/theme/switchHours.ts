import { formatTime, padToTwoDigits } from '../displays/clockFormats';
import type { ClockFormat, Settings } from '../settings/Settings';

import type { ThemeName } from './ThemeColors';

const MINUTES_PER_DAY = 24 * 60;

export type SwitchHours = Pick<Settings, 'dayStart' | 'nightStart'>;

/** Converts `HH:mm` to minutes since midnight. */
function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

function wrapMinutes(minuteCount: number): number {
  return ((minuteCount % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Adds `offsetMinutes` to an `HH:mm` time, wrapping at midnight. */
export function shiftTimeOfDay(timeOfDay: string, offsetMinutes: number): string {
  const minuteOfDay = wrapMinutes(parseTimeOfDay(timeOfDay) + offsetMinutes);
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map(padToTwoDigits).join(':');
}

/** Formats an `HH:mm` time on a fixed date, so that a daylight saving change cannot shift it. */
export function formatTimeOfDay(timeOfDay: string, clockFormat: ClockFormat): string {
  return formatTime(new Date(2001, 0, 1, 0, parseTimeOfDay(timeOfDay)), clockFormat);
}

/** Returns the theme whose start passed most recently in local time, or day if both starts are equal. */
export function getThemeByHours(date: Date, { dayStart, nightStart }: SwitchHours): ThemeName {
  const minuteOfDay = date.getHours() * 60 + date.getMinutes();
  const minutesSinceDayStart = wrapMinutes(minuteOfDay - parseTimeOfDay(dayStart));
  const minutesSinceNightStart = wrapMinutes(minuteOfDay - parseTimeOfDay(nightStart));
  return minutesSinceDayStart <= minutesSinceNightStart ? 'day' : 'night';
}
