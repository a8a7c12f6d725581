// Written by `npm run generate-geoid-grid`, which documents the layout.
import geoidGrid from './geoidGrid.generated.json';

/** Interpolates linearly between the values at the integer indexes on either side of `index`. */
function interpolateAt(index: number, getValue: (integerIndex: number) => number): number {
  const lowerValue = getValue(Math.floor(index));
  return lowerValue + (getValue(Math.ceil(index)) - lowerValue) * (index % 1);
}

/** Each row is the Base64 of one signed byte for each column. */
function getGridHeightM(rowIndex: number, columnIndex: number): number {
  const byte = atob(geoidGrid[rowIndex] ?? '').charCodeAt(columnIndex);
  return byte > 127 ? byte - 256 : byte;
}

/** Returns the height of mean sea level above the WGS 84 ellipsoid, or NaN for coordinates that are out of range. */
export function getGeoidHeightM(latitude: number, longitude: number): number {
  return interpolateAt(90 - latitude, (rowIndex) =>
    interpolateAt(longitude + 180, (columnIndex) => getGridHeightM(rowIndex, columnIndex)),
  );
}
