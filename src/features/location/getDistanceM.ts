import type { Coordinates } from './Coordinates';

export const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceM(start: Coordinates, end: Coordinates): number {
  const startLatitudeRad = start.latitude * RADIANS_PER_DEGREE;
  const endLatitudeRad = end.latitude * RADIANS_PER_DEGREE;
  const longitudeDeltaRad = (end.longitude - start.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((endLatitudeRad - startLatitudeRad) / 2) ** 2 +
    Math.cos(startLatitudeRad) * Math.cos(endLatitudeRad) * Math.sin(longitudeDeltaRad / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
