export const EARTH_RADIUS_M = 6_371_000;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceM(start: Coordinates, end: Coordinates): number {
  const startLatitude = start.latitude * RADIANS_PER_DEGREE;
  const endLatitude = end.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (end.longitude - start.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((endLatitude - startLatitude) / 2) ** 2 +
    Math.cos(startLatitude) * Math.cos(endLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
