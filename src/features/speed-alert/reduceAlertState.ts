import { convertSpeed } from '../displays/units';
import type { Reading } from '../location/Reading';

import { isAboveLimit, type SpeedLimitSettings } from './speedLimit';

const WARNING_DELAY_MS = 3_000;
const REARM_DELAY_MS = 8_000;
const REARM_MARGIN_KMH = 5;

type SpeedRange = 'aboveLimit' | 'nearLimit' | 'belowMargin' | 'unknown';

export interface AlertState {
  range: SpeedRange;
  /** The timestamp of the first reading in `range`. */
  rangeStartMs: number;
  isWarning: boolean;
  /** The tone sounds when this becomes false. */
  isArmed: boolean;
}

export const INITIAL_ALERT_STATE: AlertState = { range: 'unknown', rangeStartMs: 0, isWarning: false, isArmed: true };

function getSpeedRange(speedMps: number, limit: SpeedLimitSettings): SpeedRange {
  if (isAboveLimit(speedMps, limit)) {
    return 'aboveLimit';
  }
  const speedKmh = Math.round(convertSpeed(speedMps, 'kmh'));
  return speedKmh <= limit.speedAlertLimitKmh - REARM_MARGIN_KMH ? 'belowMargin' : 'nearLimit';
}

/** An unknown speed ends the warning but does not re-arm, so that a tunnel does not repeat the tone. */
export function reduceAlertState(state: AlertState, reading: Reading | null, limit: SpeedLimitSettings): AlertState {
  if (!reading) {
    return { ...state, range: 'unknown', isWarning: false };
  }
  if (reading.speedMps === null) {
    // A Wi-Fi or cell fix between two GPS fixes must not restart the delays.
    return { ...state, isWarning: false };
  }
  const range = getSpeedRange(reading.speedMps, limit);
  const rangeStartMs = range === state.range ? state.rangeStartMs : reading.timestampMs;
  const durationMs = reading.timestampMs - rangeStartMs;
  const isWarning = range === 'aboveLimit' && durationMs >= WARNING_DELAY_MS;
  const isArmed = state.isArmed ? !isWarning : range === 'belowMargin' && durationMs >= REARM_DELAY_MS;
  return { range, rangeStartMs, isWarning, isArmed };
}
