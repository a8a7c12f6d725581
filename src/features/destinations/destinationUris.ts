import type { Destination } from './parseDestination';

/** About 10 cm. A fixed count also prevents exponent notation for values near 0. */
const COORDINATE_DECIMAL_COUNT = 6;

function encodeDestination(destination: Destination): string {
  if (destination.kind === 'coordinates') {
    return [destination.latitude, destination.longitude]
      .map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT))
      .join(',');
  }
  // `encodeURIComponent` leaves brackets, which mark a label in a `geo:` query.
  return encodeURIComponent(destination.address).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Returns the URI with which any navigation app shows `destination`. */
export function buildGeoUri(destination: Destination): string {
  const query = encodeDestination(destination);
  return `geo:${destination.kind === 'coordinates' ? query : '0,0'}?q=${query}`;
}

/** Returns the URI that starts route guidance in the app `packageName`, or null if none is known. */
export function buildGuidanceUri(destination: Destination, packageName: string | null): string | null {
  const query = encodeDestination(destination);
  switch (packageName) {
    case 'com.google.android.apps.maps':
      return `google.navigation:q=${query}`;
    case 'com.waze':
      return `https://waze.com/ul?${destination.kind === 'coordinates' ? 'll' : 'q'}=${query}&navigate=yes`;
    default:
      return null;
  }
}
