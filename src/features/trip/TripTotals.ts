import { getDistanceM } from '../location/getDistanceM';
import { MAX_PLAUSIBLE_SPEED_MPS, type Reading } from '../location/Reading';

/** 3 km/h. GPS reports lower speeds at a standstill too. */
const MIN_MOVING_SPEED_MPS = 3 / 3.6;
const MAX_ACCURACY_M = 50;
/** The furthest that two accepted fixes of a standing car can be apart. */
const MAX_DRIFT_M = 2 * MAX_ACCURACY_M;
const MAX_GAP_MS = 30 * 60_000;

export interface TripTotals {
  distanceM: number;
  drivingTimeMs: number;
  topSpeedMps: number;
}

export const EMPTY_TOTALS: TripTotals = { distanceM: 0, drivingTimeMs: 0, topSpeedMps: 0 };

export type TripReading = Reading & { speedMps: number };

/** Excludes Wi-Fi and cell fixes, which have no speed and jump by hundreds of metres. */
export function isTripReading(reading: Reading): reading is TripReading {
  return reading.speedMps !== null && (reading.accuracyM ?? 0) <= MAX_ACCURACY_M;
}

/** Adds the straight line between two consecutive readings. Returns `totals` itself if the segment does not count. */
export function addSegment(totals: TripTotals, start: TripReading, end: TripReading): TripTotals {
  const durationMs = end.timestampMs - start.timestampMs;
  const distanceM = getDistanceM(start, end);
  const speedMps = Math.max(start.speedMps, end.speedMps);

  const isMoving = speedMps >= MIN_MOVING_SPEED_MPS || distanceM > MAX_DRIFT_M;
  const isPlausible = distanceM <= (MAX_PLAUSIBLE_SPEED_MPS * durationMs) / 1000;
  if (!isMoving || !isPlausible || durationMs > MAX_GAP_MS) {
    return totals;
  }

  // A long gap with a short distance is a stop in a garage, not a slow drive.
  const maxDrivingTimeMs = (distanceM / MIN_MOVING_SPEED_MPS) * 1000;
  return {
    distanceM: totals.distanceM + distanceM,
    drivingTimeMs: totals.drivingTimeMs + Math.min(durationMs, maxDrivingTimeMs),
    topSpeedMps: Math.max(totals.topSpeedMps, speedMps),
  };
}

export function getAverageSpeedMps({ distanceM, drivingTimeMs }: TripTotals): number {
  return drivingTimeMs > 0 ? (distanceM / drivingTimeMs) * 1000 : 0;
}
