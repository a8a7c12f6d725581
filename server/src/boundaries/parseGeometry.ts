import { type } from 'arktype';
import type { MultiPolygon } from 'geojson';

import type { SkippedFeature } from './skipReport.ts';

const positionSchema = type(['number', 'number', '...', 'unknown[]']);
const polygonSchema = positionSchema.array().array();
const geometrySchema = type({ type: "'Polygon'", coordinates: polygonSchema }).or({
  type: "'MultiPolygon'",
  coordinates: polygonSchema.array(),
});

type Ring = (typeof positionSchema.infer)[];

/** Closes open rings and drops altitudes and rings without area. PostGIS repairs self-intersections afterwards. */
export function parseGeometry(geometry: unknown): MultiPolygon | SkippedFeature {
  if (!geometrySchema.allows(geometry)) {
    return { skipReason: 'not a polygon with numeric coordinates' };
  }

  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const coordinates = polygons
    .filter(([outerRing = []]) => hasThreeVertices(outerRing))
    .map((rings) => rings.filter(hasThreeVertices).map(closeRing));

  const rings = coordinates.flat();
  if (!rings.every(isInDegrees)) {
    return { skipReason: 'coordinates are not WGS 84 longitude and latitude' };
  }
  // PostGIS would read such a ring as spanning every longitude in between.
  if (rings.some(crossesAntimeridian)) {
    return { skipReason: 'not split at the antimeridian' };
  }
  return { type: 'MultiPolygon', coordinates };
}

function hasThreeVertices(ring: Ring): boolean {
  return ring.length >= 3;
}

/** Appends the first vertex in any case: on a closed ring, the repeated vertex is harmless. */
function closeRing(ring: Ring): [number, number][] {
  return ring.concat(ring.slice(0, 1)).map(([longitude, latitude]) => [longitude, latitude]);
}

function isInDegrees(ring: Ring): boolean {
  return ring.every(([longitude, latitude]) => Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90);
}

function crossesAntimeridian(ring: Ring): boolean {
  return ring.some(([longitude]) => longitude > 90) && ring.some(([longitude]) => longitude < -90);
}
