import { geoBounds, geoCircle, geoContains } from 'd3-geo';
import { uniq } from 'es-toolkit/array';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-110m.json';

import { EARTH_RADIUS_M } from '../location/getDistanceM';

// Written by `npm run generate-country-data`.
import countryCodes from './countryCodes.generated.json';

/** The borders and coasts of the 1:110m map are off by up to about this distance. */
const PROBE_RADIUS_M = 30_000;
const PROBE_RADIUS_DEG = (PROBE_RADIUS_M / EARTH_RADIUS_M) * (180 / Math.PI);
const PROBE_STEP_DEG = 45;

type Point = [longitude: number, latitude: number];
type CountryTopology = Topology<{ countries: GeometryCollection<{ name: keyof typeof countryCodes }> }>;

const topology = worldAtlas as unknown as CountryTopology;
const countries = feature(topology, topology.objects.countries).features.map((polygon) => ({
  countryCode: countryCodes[polygon.properties.name],
  polygon,
  bounds: geoBounds(polygon),
}));

function isInBounds([[west, south], [east, north]]: [Point, Point], [longitude, latitude]: Point): boolean {
  const crossesAntimeridian = west > east;
  const isInLongitudeRange = crossesAntimeridian
    ? longitude >= west || longitude <= east
    : longitude >= west && longitude <= east;
  return isInLongitudeRange && latitude >= south && latitude <= north;
}

function listCountryCodesAt(point: Point): string[] {
  return countries
    .filter(({ bounds, polygon }) => isInBounds(bounds, point) && geoContains(polygon, point))
    .map(({ countryCode }) => countryCode);
}

/**
 * Finds the country offline. The map puts Aachen in Belgium and Istanbul in the sea, so this also tests a circle of
 * points around the position, and returns null unless they hit exactly one country.
 */
export function findCountryCode(latitude: number, longitude: number): string | null {
  const center: Point = [longitude, latitude];
  const circle = geoCircle().center(center).radius(PROBE_RADIUS_DEG).precision(PROBE_STEP_DEG)();
  const points = [center, ...(circle.coordinates.flat() as Point[])];
  const [countryCode = null, ...otherCodes] = uniq(points.flatMap(listCountryCodesAt));
  return otherCodes.length === 0 ? countryCode : null;
}
