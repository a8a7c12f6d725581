import { round } from 'es-toolkit/math';

import { padToTwoDigits } from '../displays/clockFormats';
import type { Language, SpeedUnit } from '../settings/Settings';

const DISTANCE_UNITS: Record<SpeedUnit, { symbol: string; lengthM: number }> = {
  kmh: { symbol: 'km', lengthM: 1000 },
  mph: { symbol: 'mi', lengthM: 1609.344 },
};

const DECIMAL_SEPARATORS: Record<Language, string> = { en: '.', de: ',' };

/** In the unit that goes with `speedUnit`, with one decimal below 100. */
export function formatDistance(distanceM: number, speedUnit: SpeedUnit, language: Language): string {
  const { symbol, lengthM } = DISTANCE_UNITS[speedUnit];
  const distance = distanceM / lengthM;
  const decimalCount = round(distance, 1) < 100 ? 1 : 0;
  return `${distance.toFixed(decimalCount).replace('.', DECIMAL_SEPARATORS[language])} ${symbol}`;
}

export function formatDuration(durationMs: number): string {
  const minuteCount = Math.floor(durationMs / 60_000);
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  return `${Math.floor(minuteCount / 60)}:${padToTwoDigits(minuteCount % 60)} h`;
}
