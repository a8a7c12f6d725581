import type { Position } from '../places/grid.ts';
import type { Translations } from '../places/languages.ts';

import type { GeoNamesRecord } from './readGeoNames.ts';

/** City districts (central Berlin is not "Mitte"), and historical, abandoned or destroyed places. */
const EXCLUDED_FEATURE_CODES = new Set(['PPLX', 'PPLA5', 'PPLH', 'PPLQ', 'PPLW']);
const SEAT_FEATURE_CODES = new Set(['PPLC', 'PPLA', 'PPLA2', 'PPLA3', 'PPLA4']);

/** The level of GeoNames' administrative divisions that holds a country's municipalities. */
const MUNICIPALITY_LEVEL_BY_COUNTRY: Record<string, number> = { AT: 3, CH: 3, ES: 3, FR: 4, IT: 3 };

/** New York City spans five counties, and GeoNames lists its boroughs and neighborhoods as towns. */
const NEW_YORK_CITY_ID = '5128581';
const NEW_YORK_CITY_COUNTIES = new Set(['US.NY.005', 'US.NY.047', 'US.NY.061', 'US.NY.081', 'US.NY.085']);

// A town's radius grows with roughly this power of its population. Small and unknown populations count as the minimum.
const POPULATION_EXPONENT = 0.33;
const MIN_POPULATION = 1500;

export interface Town extends Position {
  weight: number;
  countryCode: string;
  name: string;
  translations: Translations | null;
}

/** Selects the towns. One that is known to be part of a municipality takes the name of the municipality's seat. */
export function buildTowns(records: GeoNamesRecord[], translationsById: Map<string, Translations>): Town[] {
  const townRecords = records.filter((record) => !EXCLUDED_FEATURE_CODES.has(record.featureCode));
  // Of several seats in one municipality, the map keeps the last, which is the largest.
  const seats = townRecords.filter(isSeat).sort((first, second) => first.population - second.population);
  const seatByMunicipality = new Map(seats.map((seat) => [getMunicipalityKey(seat), seat]));

  return townRecords.map((record) => {
    const seat = seatByMunicipality.get(getMunicipalityKey(record)) ?? record;
    return {
      latitude: record.latitude,
      longitude: record.longitude,
      weight: Math.max(record.population, MIN_POPULATION) ** POPULATION_EXPONENT,
      countryCode: record.countryCode,
      name: seat.name,
      translations: translationsById.get(seat.id) ?? null,
    };
  });
}

function isSeat(record: GeoNamesRecord): boolean {
  return SEAT_FEATURE_CODES.has(record.featureCode) || record.id === NEW_YORK_CITY_ID;
}

/** Returns a key that the towns of one municipality share, or the record's own id if its municipality is unknown. */
function getMunicipalityKey(record: GeoNamesRecord): string {
  if (NEW_YORK_CITY_COUNTIES.has(getDivisionKey(record, 2))) {
    return NEW_YORK_CITY_ID;
  }
  const level = MUNICIPALITY_LEVEL_BY_COUNTRY[record.countryCode];
  return level !== undefined && record.adminCodes[level - 1] ? getDivisionKey(record, level) : record.id;
}

function getDivisionKey(record: GeoNamesRecord, level: number): string {
  return [record.countryCode, ...record.adminCodes.slice(0, level)].join('.');
}
