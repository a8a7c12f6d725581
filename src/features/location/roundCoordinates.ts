import { round } from 'es-toolkit/math';

import type { Coordinates } from './Coordinates';

export function roundCoordinates({ latitude, longitude }: Coordinates, decimalCount: number): Coordinates {
  return { latitude: round(latitude, decimalCount), longitude: round(longitude, decimalCount) };
}
