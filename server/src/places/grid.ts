export const MAX_TOWN_DISTANCE_KM = 50;
export const EARTH_RADIUS_KM = 6371;

const CELL_SIZE_DEG = 0.25;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
const RAD_PER_DEG = Math.PI / 180;

export interface Position {
  latitude: number;
  longitude: number;
}

/** A square of latitude and longitude, given by its center. */
export interface Cell extends Position {
  sizeDeg: number;
}

/** A position as a point on the unit sphere, where neither the poles nor the antimeridian are special cases. */
export interface UnitVector {
  x: number;
  y: number;
  z: number;
}

export function getCellId({ latitude, longitude }: Position): number {
  const columnIndex = Math.floor((longitude + 360) / CELL_SIZE_DEG) % COLUMN_COUNT;
  return Math.floor(latitude / CELL_SIZE_DEG) * COLUMN_COUNT + columnIndex;
}

/** Yields the grid cells that cover everything within `MAX_TOWN_DISTANCE_KM`, which must not include a pole. */
export function* listCellsInRange({ latitude, longitude }: Position): Generator<Cell> {
  const rangeRad = MAX_TOWN_DISTANCE_KM / EARTH_RADIUS_KM;
  const longitudeRangeRad = Math.asin(Math.sin(rangeRad) / Math.cos(latitude * RAD_PER_DEG));
  for (const cellLatitude of listCellCenters(latitude, rangeRad / RAD_PER_DEG)) {
    for (const cellLongitude of listCellCenters(longitude, longitudeRangeRad / RAD_PER_DEG)) {
      yield { latitude: cellLatitude, longitude: cellLongitude, sizeDeg: CELL_SIZE_DEG };
    }
  }
}

function* listCellCenters(coordinateDeg: number, rangeDeg: number): Generator<number> {
  const lastIndex = Math.floor((coordinateDeg + rangeDeg) / CELL_SIZE_DEG);
  for (let index = Math.floor((coordinateDeg - rangeDeg) / CELL_SIZE_DEG); index <= lastIndex; index += 1) {
    yield (index + 0.5) * CELL_SIZE_DEG;
  }
}

export function splitCell({ latitude, longitude, sizeDeg }: Cell): Cell[] {
  const offsetsDeg = [-sizeDeg / 4, sizeDeg / 4];
  return offsetsDeg.flatMap((northDeg) =>
    offsetsDeg.map((eastDeg) => ({
      latitude: latitude + northDeg,
      longitude: longitude + eastDeg,
      sizeDeg: sizeDeg / 2,
    })),
  );
}

/** Returns the distance from the center to the farthest corner, which is on the side of the equator. */
export function getCellRadiusKm({ latitude, sizeDeg }: Cell): number {
  const center = getUnitVector({ latitude: Math.abs(latitude), longitude: 0 });
  return getDistanceKm(center, getUnitVector({ latitude: Math.abs(latitude) - sizeDeg / 2, longitude: sizeDeg / 2 }));
}

export function getUnitVector({ latitude, longitude }: Position): UnitVector {
  const parallelRadius = Math.cos(latitude * RAD_PER_DEG);
  return {
    x: parallelRadius * Math.cos(longitude * RAD_PER_DEG),
    y: parallelRadius * Math.sin(longitude * RAD_PER_DEG),
    z: Math.sin(latitude * RAD_PER_DEG),
  };
}

/** Returns the length of the chord, which over 50 km is 13 cm shorter than the great circle. */
export function getDistanceKm(first: UnitVector, second: UnitVector): number {
  return EARTH_RADIUS_KM * Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2 + (first.z - second.z) ** 2);
}
