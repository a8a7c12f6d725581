import type { Database } from '../database/connection.ts';
import { createBatchedQuery } from '../database/createBatchedQuery.ts';

import { EARTH_RADIUS_KM, getCellId, getUnitVector, MAX_TOWN_DISTANCE_KM, type Position } from './grid.ts';
import type { RequestedLanguage } from './languages.ts';

// The dot product of two unit vectors is the cosine of their angle, and their distance is proportional to
// sqrt(1 - cosine). The query therefore needs no trigonometry.
const MIN_TOWN_COSINE = Math.cos(MAX_TOWN_DISTANCE_KM / EARTH_RADIUS_KM);

export type PolygonTable = 'area_pieces' | 'areas';

export interface PlaceQuery extends Position {
  language: RequestedLanguage;
}

export interface Place {
  name: string | null;
  countryCode: string | null;
}

/** Resolves to null while the database holds no place data. */
export type FindPlace = (query: PlaceQuery) => Promise<Place | null>;

/** `polygonTable` is a parameter so that the benchmark can run the same lookup on the whole polygons in `areas`. */
export function createPlaceFinder(database: Database, polygonTable: PolygonTable = 'area_pieces'): FindPlace {
  const name = `find_places_in_${polygonTable}`;
  const text = buildLookupSql(polygonTable);

  async function findPlaces(queries: readonly PlaceQuery[]): Promise<(Place | null)[]> {
    const inputs = queries.map((query) => ({ cellId: getCellId(query), ...getUnitVector(query), ...query }));
    const { rows } = await database.query<Place>({ name, text, values: [JSON.stringify(inputs)] });
    return queries.map((_query, index) => rows[index] ?? null);
  }

  return createBatchedQuery(findPlaces);
}

/** The statement returns one row for each element of `$1`, in order, or no rows if there is no place data. */
function buildLookupSql(polygonTable: PolygonTable): string {
  // COALESCE is lazy, so a position inside a municipality skips the town search.
  return `
    SELECT COALESCE(area.translations ->> area.language, area.name, (
        SELECT COALESCE(town.translations ->> area.language, town.name)
        FROM town_candidates AS town,
          LATERAL (SELECT town.x * query.x + town.y * query.y + town.z * query.z AS cosine) AS angle
        WHERE cell_id = query."cellId" AND town.country_code = area.country_code AND cosine >= ${MIN_TOWN_COSINE}
        ORDER BY (1 - cosine) / (weight * weight)
        LIMIT 1
      )) AS name, area.country_code AS "countryCode"
    FROM ROWS FROM (
      json_to_recordset($1)
        AS (latitude float8, longitude float8, language text, "cellId" integer, x float8, y float8, z float8)
    ) WITH ORDINALITY AS query
    LEFT JOIN LATERAL (
      SELECT name, translations, country_code, COALESCE(NULLIF(query.language, 'auto'), main_language) AS language
      FROM ${polygonTable}
      WHERE bounds @> box(point(longitude, latitude)) AND ST_Intersects(geom, ST_Point(longitude, latitude, 4326))
      ORDER BY precedence, size_deg2
      LIMIT 1
    ) AS area ON true
    WHERE EXISTS (SELECT FROM areas)
    ORDER BY query.ordinality`;
}
