import { convertSpeed } from '../displays/units';
import type { Settings, SpeedUnit } from '../settings/Settings';

export type SpeedLimitSettings = Pick<Settings, 'speedAlertLimitKmh' | 'speedUnit'>;

function getKmhPerUnit(unit: SpeedUnit): number {
  return convertSpeed(1, 'kmh') / convertSpeed(1, unit);
}

/** Rounds to a whole number, as the speed displays do. */
export function convertFromKmh(speedKmh: number, unit: SpeedUnit): number {
  return Math.round(speedKmh / getKmhPerUnit(unit));
}

/** Rounds to a whole number. `convertFromKmh` turns the result back into `speed`. */
export function convertToKmh(speed: number, unit: SpeedUnit): number {
  return Math.round(speed * getKmhPerUnit(unit));
}

/** Compares the numbers that the driver sees, so that a display that reads the limit never warns. */
export function isAboveLimit(speedMps: number, { speedAlertLimitKmh, speedUnit }: SpeedLimitSettings): boolean {
  return Math.round(convertSpeed(speedMps, speedUnit)) > convertFromKmh(speedAlertLimitKmh, speedUnit);
}
