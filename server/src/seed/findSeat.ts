import { type GeoNamesRecord, getDivisionKey } from './readGeoNames.ts';

const SEAT_FEATURE_CODES = new Set(['PPLC', 'PPLA', 'PPLA2', 'PPLA3', 'PPLA4']);

/** The level of GeoNames' administrative divisions that holds a country's municipalities. */
const MUNICIPALITY_LEVEL_BY_COUNTRY: Record<string, number> = { AT: 3, CH: 3, ES: 3, FR: 4, IT: 3 };

/** New York City spans five counties, and GeoNames lists its boroughs and neighborhoods as towns. */
const NEW_YORK_CITY_ID = '5128581';
const NEW_YORK_CITY_COUNTIES = new Set(['US.NY.005', 'US.NY.047', 'US.NY.061', 'US.NY.081', 'US.NY.085']);

/** Returns a function that finds the seat of a record's municipality, where GeoNames has both. */
export function createSeatFinder(towns: GeoNamesRecord[]): (record: GeoNamesRecord) => GeoNamesRecord | undefined {
  // Of several seats in one municipality, the map keeps the last, which is the largest.
  const seats = towns.filter(isSeat).sort((first, second) => first.population - second.population);
  const seatByMunicipality = new Map(seats.map((seat) => [getMunicipalityKey(seat), seat]));
  return (record) => {
    const municipalityKey = getMunicipalityKey(record);
    return municipalityKey === null ? undefined : seatByMunicipality.get(municipalityKey);
  };
}

function isSeat(record: GeoNamesRecord): boolean {
  return SEAT_FEATURE_CODES.has(record.featureCode) || record.id === NEW_YORK_CITY_ID;
}

/** Returns a key that the towns of one municipality share, or null if the record's municipality is unknown. */
function getMunicipalityKey(record: GeoNamesRecord): string | null {
  if (record.id === NEW_YORK_CITY_ID || NEW_YORK_CITY_COUNTIES.has(getDivisionKey(record, 2))) {
    return NEW_YORK_CITY_ID;
  }
  const level = MUNICIPALITY_LEVEL_BY_COUNTRY[record.countryCode];
  return level !== undefined && record.adminCodes[level - 1] ? getDivisionKey(record, level) : null;
}
