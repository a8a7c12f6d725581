import { getDistanceKm, getUnitVector } from '../places/grid.ts';

import { type GeoNamesRecord, getDivisionKey } from './readGeoNames.ts';

const MIN_CITY_POPULATION = 100_000;
/** Gives a city its radius: 7 km for 600,000 inhabitants, and 27 km for 9 million. */
const CITY_POPULATION_PER_KM2 = 4000;
/** A larger town is a neighboring city or a second record of the same one. */
const MAX_DISTRICT_POPULATION_RATIO = 1 / 3;

/** The level of GeoNames' administrative divisions that separates a country's cities from their suburbs. */
// prettier-ignore
const CITY_LEVEL_BY_COUNTRY: Record<string, number> = {
  BE: 4, BR: 2, CA: 3, CN: 2, CZ: 3, DK: 2, ID: 2, MX: 2, NL: 2, NZ: 2, PL: 3, PT: 2, RO: 2, SE: 2, US: 3,
};

/** Cities without a division at such a level, but with hardly any suburb in their own division and radius. */
const OTHER_CITIES_BY_COUNTRY: Record<string, string[]> = {
  CA: ['Toronto', 'Vancouver'],
  CU: ['Havana'],
  GB: ['Birmingham', 'Edinburgh', 'Glasgow', 'Leeds', 'London', 'Manchester', 'Sheffield'],
  IE: ['Dublin'],
  KH: ['Phnom Penh'],
  MX: ['Mexico City'],
  NG: ['Lagos'],
  RS: ['Belgrade'],
  RU: ['Moscow', 'Saint Petersburg'],
  TH: ['Bangkok'],
  TR: ['Ankara', 'Istanbul', 'İzmir'],
  US: ['Baltimore', 'San Francisco', 'Washington'],
  VN: ['Hanoi', 'Ho Chi Minh City'],
  ZA: ['Cape Town'],
};

/** Returns a function that finds the city of a district. GeoNames lists many, such as Camden Town, as plain towns. */
export function createCityFinder(towns: GeoNamesRecord[]): (record: GeoNamesRecord) => GeoNamesRecord | undefined {
  const cities = towns.filter(isCity).sort((first, second) => second.population - first.population);
  const citiesByRegion = Map.groupBy(cities, (city) => getDivisionKey(city, 1));
  return (record) => citiesByRegion.get(getDivisionKey(record, 1))?.find((city) => isDistrictOf(record, city));
}

function isCity({ name, population, countryCode, adminCodes }: GeoNamesRecord): boolean {
  const level = CITY_LEVEL_BY_COUNTRY[countryCode];
  const hasCityDivision = level !== undefined && Boolean(adminCodes[level - 1]);
  const isListed = OTHER_CITIES_BY_COUNTRY[countryCode]?.includes(name) ?? false;
  return population >= MIN_CITY_POPULATION && (hasCityDivision || isListed);
}

function isDistrictOf(record: GeoNamesRecord, city: GeoNamesRecord): boolean {
  const radiusKm = Math.sqrt(city.population / CITY_POPULATION_PER_KM2 / Math.PI);
  return (
    record.population <= city.population * MAX_DISTRICT_POPULATION_RATIO &&
    city.adminCodes.every((code, index) => code === '' || code === record.adminCodes[index]) &&
    getDistanceKm(getUnitVector(record), getUnitVector(city)) <= radiusKm
  );
}
