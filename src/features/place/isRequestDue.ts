import { getDistanceM, type Coordinates } from '../location/getDistanceM';
import type { PlaceLanguage } from '../settings/Settings';

const REQUEST_INTERVAL_MS = 60_000;
const REQUEST_DISTANCE_M = 500;
/** About the resolution of the coordinates that are sent, and more than GPS drifts at a standstill. */
const PARKED_RADIUS_M = 100;

export interface PlaceRequest {
  position: Coordinates;
  language: PlaceLanguage;
  /** On the `Scheduler.getElapsedMs` clock. */
  timeMs: number;
}

/** `isAnswered` tells whether the server has named a place for `lastRequest`. */
export function isRequestDue(request: PlaceRequest, lastRequest: PlaceRequest | null, isAnswered: boolean): boolean {
  if (!lastRequest || request.language !== lastRequest.language) {
    return true;
  }
  const distanceM = getDistanceM(lastRequest.position, request.position);
  if (isAnswered && distanceM < PARKED_RADIUS_M) {
    return false;
  }
  return distanceM >= REQUEST_DISTANCE_M || request.timeMs - lastRequest.timeMs >= REQUEST_INTERVAL_MS;
}
