/** In WGS 84 degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}
