import type { LocationFix } from '../../platform/LocationSource';
import type { GpsValues } from '../displays/formatDisplayValue';

import type { Coordinates } from './Coordinates';
import { getGeoidHeightM } from './getGeoidHeightM';

/** 540 km/h. A higher speed is a receiver error. */
export const MAX_PLAUSIBLE_SPEED_MPS = 150;

/** A validated fix. */
export interface Reading extends Coordinates, GpsValues {
  accuracyM: number | null;
  /** When the fix was taken, in milliseconds since the Unix epoch. */
  timestampMs: number;
}

function isInRange(value: number | null, min: number, max: number): boolean {
  return value !== null && value >= min && value <= max;
}

function isFiniteNumber(value: number | null): value is number {
  return Number.isFinite(value);
}

function getSeaLevelAltitudeM(fix: LocationFix): number | null {
  if (isFiniteNumber(fix.mslAltitudeM)) {
    return fix.mslAltitudeM;
  }
  if (isFiniteNumber(fix.ellipsoidAltitudeM)) {
    return fix.ellipsoidAltitudeM - getGeoidHeightM(fix.latitude, fix.longitude);
  }
  return null;
}

/** Replaces each implausible value of `fix` with null. Returns null if the coordinates are invalid. */
export function createReading(fix: LocationFix): Reading | null {
  if (!isInRange(fix.latitude, -90, 90) || !isInRange(fix.longitude, -180, 180)) {
    return null;
  }
  return {
    latitude: fix.latitude,
    longitude: fix.longitude,
    accuracyM: isFiniteNumber(fix.accuracyM) ? fix.accuracyM : null,
    speedMps: isInRange(fix.speedMps, 0, MAX_PLAUSIBLE_SPEED_MPS) ? fix.speedMps : null,
    headingDeg: isInRange(fix.headingDeg, 0, 360) ? fix.headingDeg : null,
    altitudeM: getSeaLevelAltitudeM(fix),
    timestampMs: fix.timestampMs,
  };
}
