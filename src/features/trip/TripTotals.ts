import { getDistanceM } from '../location/getDistanceM';
import { MAX_PLAUSIBLE_SPEED_MPS, type Reading } from '../location/Reading';

/** 4 km/h. Between buildings, GPS reports lower speeds at a standstill too. */
const MIN_MOVING_SPEED_MPS = 4 / 3.6;
const MAX_ACCURACY_M = 50;
/** The maximum distance between two accepted fixes of a stationary car. */
const MAX_DRIFT_M = 2 * MAX_ACCURACY_M;
const MIN_GAP_MS = 10_000;
const MAX_GAP_MS = 30 * 60_000;
/** A position has jumped if it moved this many times as far as the speed explains. */
const POSITION_JUMP_FACTOR = 2;
/** 36 km/h. A speed that differs more from the previous one needs the next one to confirm it. */
const MAX_SPEED_STEP_MPS = 10;

interface Segment {
  durationMs: number;
  lineLengthM: number;
  meanSpeedMps: number;
}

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

function measureSegment(start: TripReading, end: TripReading): Segment {
  return {
    durationMs: end.timestampMs - start.timestampMs,
    lineLengthM: getDistanceM(start, end),
    meanSpeedMps: (start.speedMps + end.speedMps) / 2,
  };
}

/** GPS measures speed more reliably than position, so `meanSpeedMps` detects a position that drifts or jumps. */
function getContinuousDistanceM({ durationMs, lineLengthM, meanSpeedMps }: Segment): number {
  if (meanSpeedMps < MIN_MOVING_SPEED_MPS) {
    return 0;
  }
  const expectedDistanceM = (meanSpeedMps * durationMs) / 1000;
  return lineLengthM > POSITION_JUMP_FACTOR * expectedDistanceM ? expectedDistanceM : lineLengthM;
}

/** `meanSpeedMps` is unreliable across a gap, because a tunnel can begin and end in a traffic jam. */
function getGapDistanceM({ durationMs, lineLengthM, meanSpeedMps }: Segment): number {
  const isMoving = meanSpeedMps >= MIN_MOVING_SPEED_MPS || lineLengthM > MAX_DRIFT_M;
  const isPlausible = lineLengthM <= (MAX_PLAUSIBLE_SPEED_MPS * durationMs) / 1000;
  return isMoving && isPlausible && durationMs <= MAX_GAP_MS ? lineLengthM : 0;
}

/** Returns the higher of two consecutive speeds, or the lower one if the higher may be an outlier. */
function getConfirmedSpeedMps(startSpeedMps: number, endSpeedMps: number): number {
  const isConfirmed = Math.abs(endSpeedMps - startSpeedMps) <= MAX_SPEED_STEP_MPS;
  return isConfirmed ? Math.max(startSpeedMps, endSpeedMps) : Math.min(startSpeedMps, endSpeedMps);
}

/** Adds the segment between two consecutive readings. Returns `totals` itself if the segment does not count. */
export function addSegment(totals: TripTotals, start: TripReading, end: TripReading): TripTotals {
  const segment = measureSegment(start, end);
  const distanceM = segment.durationMs < MIN_GAP_MS ? getContinuousDistanceM(segment) : getGapDistanceM(segment);
  if (segment.durationMs <= 0 || distanceM === 0) {
    return totals;
  }

  // A long gap with a short distance is a stop in a garage, not a slow drive.
  const maxDrivingTimeMs = (distanceM / MIN_MOVING_SPEED_MPS) * 1000;
  return {
    distanceM: totals.distanceM + distanceM,
    drivingTimeMs: totals.drivingTimeMs + Math.min(segment.durationMs, maxDrivingTimeMs),
    topSpeedMps: Math.max(totals.topSpeedMps, getConfirmedSpeedMps(start.speedMps, end.speedMps)),
  };
}

export function getAverageSpeedMps({ distanceM, drivingTimeMs }: TripTotals): number {
  return drivingTimeMs > 0 ? (distanceM / drivingTimeMs) * 1000 : 0;
}
