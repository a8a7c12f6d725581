import type { Coordinates } from '../location/Coordinates';
import { getDistanceM } from '../location/getDistanceM';
import type { PlaceLanguage } from '../settings/Settings';

const REQUEST_INTERVAL_MS = 60_000;
const REQUEST_DISTANCE_M = 500;
/** About the resolution of the coordinates that are sent, and more than GPS drifts at a standstill. */
const PARKED_RADIUS_M = 100;

export interface PlaceRequest {
  position: Coordinates;
  language: PlaceLanguage;
  /** On the `Scheduler.getElapsedMs` clock. */
  createdAtMs: number;
}

/** `isLastResolved` is true if the server has returned a place for `lastRequest`. */
export function isRequestDue(
  request: PlaceRequest,
  lastRequest: PlaceRequest | null,
  isLastResolved: boolean,
): boolean {
  if (!lastRequest || request.language !== lastRequest.language) {
    return true;
  }
  const distanceM = getDistanceM(lastRequest.position, request.position);
  if (isLastResolved && distanceM < PARKED_RADIUS_M) {
    return false;
  }
  return distanceM >= REQUEST_DISTANCE_M || request.createdAtMs - lastRequest.createdAtMs >= REQUEST_INTERVAL_MS;
}
