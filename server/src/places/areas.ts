import type { MultiPolygon, Polygon } from 'geojson';
import type pg from 'pg';

import { insertRows } from '../database/insertRows.ts';

import type { Translations } from './languages.ts';

/** Where areas overlap, the lowest value wins. */
export const PRECEDENCE = { importedMunicipality: 0, defaultMunicipality: 1, country: 2 } as const;

/** Keeps a piece under 2 kB, above which PostgreSQL would compress it and every lookup would decompress it. */
const MAX_PIECE_VERTEX_COUNT = 96;

export interface Area {
  /** Null for a country. */
  name: string | null;
  translations: Translations;
  geometry: Polygon | MultiPolygon;
  countryCode?: string;
  mainLanguage?: string;
}

/** Streams `areas` into the temporary table `staged_areas`, repairing invalid polygons. Needs an open transaction. */
export async function stageAreas(client: pg.Client, areas: Iterable<Area> | AsyncIterable<Area>): Promise<void> {
  await client.query(`
    CREATE TEMPORARY TABLE staged_areas (
      id serial, name text, translations jsonb, country_code text, main_language text, is_valid boolean, geom geometry
    )`);
  await insertRows(
    client,
    `INSERT INTO staged_areas (name, translations, country_code, main_language, is_valid, geom)
    SELECT name, translations, "countryCode", "mainLanguage", is_valid,
      ST_Multi(CASE WHEN is_valid THEN geom ELSE ST_MakeValid(geom, 'method=structure keepcollapsed=false') END)
    FROM json_to_recordset($1)
      AS area (name text, translations jsonb, "countryCode" text, "mainLanguage" text, geometry text),
      ST_GeomFromGeoJSON(geometry) AS geom, ST_IsValid(geom) AS is_valid`,
    areas,
  );
  await client.query('ANALYZE staged_areas');
}

/**
 * Moves `staged_areas` into the tables that lookups read, and returns the number of areas. A municipality takes the
 * translations that it lacks from the town of the same name inside it.
 */
export async function publishStagedAreas(
  client: pg.Client,
  precedence: number,
  source: string | null = null,
): Promise<number> {
  const { rowCount } = await client.query(
    `INSERT INTO areas (precedence, source, country_code, main_language, name, translations, size_deg2, geom)
    SELECT $1, $2, country_code, main_language, name,
      NULLIF(COALESCE(town.translations, '{}') || area.translations, '{}'), ST_Area(geom), geom
    FROM staged_areas AS area
    LEFT JOIN LATERAL (
      SELECT translations FROM translated_towns
      WHERE area.name IS NOT NULL AND ST_Intersects(area.geom, geom)
        AND (area.name = name OR area.name IN (SELECT value FROM jsonb_each_text(translations)))
      LIMIT 1
    ) AS town ON true`,
    [precedence, source],
  );
  // A piece's size combines those of its polygon and of the whole area. The first lets an exclave (Campione) win
  // against the country around it. The second lets a territory (Mayotte) win against a state with the same polygon.
  await client.query(
    `INSERT INTO area_pieces (area_id, precedence, size_deg2, country_code, main_language, name, translations, geom)
    SELECT id, precedence, sqrt(size_deg2 * part_size_deg2), country_code, main_language, name, translations, piece
    FROM areas, ST_Dump(areas.geom) AS part, ST_Area(part.geom) AS part_size_deg2, ST_Subdivide(part.geom, $3) AS piece
    WHERE precedence = $1 AND source IS NOT DISTINCT FROM $2
    -- Inserting neighbors together builds an index whose pages overlap less.
    ORDER BY piece`,
    [precedence, source, MAX_PIECE_VERTEX_COUNT],
  );
  await client.query('DROP TABLE staged_areas');
  return rowCount ?? 0;
}
