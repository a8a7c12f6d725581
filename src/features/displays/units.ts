import type { AltitudeUnit, SpeedUnit } from '../settings/Settings';

const SPEED_FACTORS: Record<SpeedUnit, number> = { kmh: 3.6, mph: 2.23694 };
const ALTITUDE_FACTORS: Record<AltitudeUnit, number> = { m: 1, ft: 3.28084 };

export const SPEED_UNIT_SYMBOLS: Record<SpeedUnit, string> = { kmh: 'km/h', mph: 'mph' };

export function convertSpeed(speedMps: number, unit: SpeedUnit): number {
  return speedMps * SPEED_FACTORS[unit];
}

export function convertAltitude(altitudeM: number, unit: AltitudeUnit): number {
  return altitudeM * ALTITUDE_FACTORS[unit];
}
