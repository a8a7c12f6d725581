import type pg from 'pg';

import { PRECEDENCE } from '../places/areas.ts';

import type { SkippedFeature } from './skipReport.ts';

/** Who's On First describes most towns twice, as a locality and as a local administration. */
const DUPLICATE_CONDITION = `id IN (
  SELECT id FROM (
    SELECT id, row_number() OVER (
      PARTITION BY name, ST_Envelope(geom), ST_Area(geom)::real
      ORDER BY (SELECT count(*) FROM jsonb_object_keys(translations)) DESC, id
    ) AS rank
    FROM staged_areas
  ) AS ranked
  WHERE rank > 1
)`;

/** Gives each row of `staged_areas` its country and deletes the unusable rows, which it returns. */
export async function cleanStagedAreas(client: pg.Client): Promise<SkippedFeature[]> {
  const emptyAreas = await deleteStagedAreas(client, 'polygon has no area', 'ST_IsEmpty(geom)');
  await assignCountries(client);
  const outsideAreas = await deleteStagedAreas(client, 'outside every country', 'country_code IS NULL');
  const duplicateAreas = await deleteStagedAreas(client, 'duplicate', DUPLICATE_CONDITION);
  return [...emptyAreas, ...outsideAreas, ...duplicateAreas];
}

/** Assigns the country that covers most of each area, since an outline never matches the border exactly. */
async function assignCountries(client: pg.Client): Promise<void> {
  await client.query(
    `UPDATE staged_areas AS area SET (country_code, main_language) = (
      SELECT country_code, main_language
      FROM area_pieces AS country
      WHERE precedence = $1 AND bounds && box(area.geom) AND ST_Intersects(country.geom, area.geom)
      GROUP BY area_id, country_code, main_language
      -- An exclave ties with the country around it, and wins as the smaller one.
      ORDER BY round(sum(ST_Area(ST_Intersection(country.geom, area.geom))) / ST_Area(area.geom)) DESC, min(size_deg2)
      LIMIT 1
    )`,
    [PRECEDENCE.country],
  );
}

async function deleteStagedAreas(client: pg.Client, skipReason: string, condition: string): Promise<SkippedFeature[]> {
  const { rows } = await client.query<{ name: string }>(`DELETE FROM staged_areas WHERE ${condition} RETURNING name`);
  return rows.map(({ name }) => ({ skipReason, name }));
}
