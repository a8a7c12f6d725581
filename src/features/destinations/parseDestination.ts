/** Two decimal numbers, each with a decimal point or comma, optionally in brackets as map apps copy them. */
const COORDINATES_PATTERN = /^\(?([+−-]?\d{1,3}[.,]\d+)°?[\s,;]+([+−-]?\d{1,3}[.,]\d+)°?\)?$/;

export type Destination =
  { kind: 'address'; address: string } | { kind: 'coordinates'; latitude: number; longitude: number };

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.').replace('−', '-'));
}

/** Returns null if `text` is blank or holds coordinates that are out of range. Any other text is an address. */
export function parseDestination(text: string): Destination | null {
  const address = text.replace(/\s+/g, ' ').trim();
  const [, latitudeText, longitudeText] = COORDINATES_PATTERN.exec(address) ?? [];
  if (latitudeText === undefined || longitudeText === undefined) {
    return address === '' ? null : { kind: 'address', address };
  }
  const latitude = parseDecimal(latitudeText);
  const longitude = parseDecimal(longitudeText);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { kind: 'coordinates', latitude, longitude } : null;
}
