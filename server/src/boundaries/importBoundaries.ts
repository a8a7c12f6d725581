import path from 'node:path';

import type pg from 'pg';

import { updatePlaceData } from '../database/updatePlaceData.ts';
import { OperatorError } from '../errors.ts';
import { type Area, PRECEDENCE, publishStagedAreas, stageAreas } from '../places/areas.ts';
import { verifyPlaceData } from '../places/placeData.ts';

import { cleanStagedAreas } from './cleanStagedAreas.ts';
import { type BoundaryInput, readBoundaries } from './readBoundaries.ts';
import { formatSkipReport, recordSkip, type SkipReport } from './skipReport.ts';

interface ImportOptions extends BoundaryInput {
  /** The name under which a later import replaces this one. Defaults to the last segment of `inputPath`. */
  source?: string;
}

export interface ImportSummary {
  source: string;
  countryCodes: string[];
  importedCount: number;
  repairedCount: number;
  replacedCount: number;
  skipReport: SkipReport;
}

/** Adds the municipalities at `options.inputPath` and removes the earlier ones of that source, in one transaction. */
export async function importBoundaries(client: pg.Client, options: ImportOptions): Promise<ImportSummary> {
  const source = options.source ?? path.basename(options.inputPath);

  return updatePlaceData(client, async () => {
    await verifyPlaceData(client);
    const skipReport = await stageBoundaries(client, options);
    const { rows: countries } = await client.query<{ country_code: string; repaired_count: number }>(`
      SELECT country_code, count(*) FILTER (WHERE NOT is_valid)::integer AS repaired_count
      FROM staged_areas GROUP BY country_code ORDER BY country_code`);
    if (countries.length === 0) {
      throw createEmptyImportError(options.inputPath, skipReport);
    }
    if (options.source === undefined) {
      await verifySourceRegion(client, source);
    }

    const replacedCount = await deleteSource(client, source);
    const importedCount = await publishStagedAreas(client, PRECEDENCE.importedMunicipality, source);
    const countryCodes = countries.map((country) => country.country_code);
    const repairedCount = countries.reduce((sum, country) => sum + country.repaired_count, 0);
    return { source, countryCodes, importedCount, repairedCount, replacedCount, skipReport };
  });
}

/** Removes an import, and returns the number of its municipalities. */
export async function removeBoundaries(client: pg.Client, source: string): Promise<number> {
  const removedCount = await updatePlaceData(client, () => deleteSource(client, source));
  if (removedCount === 0) {
    const { rows } = await client.query<{ source: string }>(
      'SELECT DISTINCT source FROM areas WHERE source IS NOT NULL ORDER BY source',
    );
    const sources = rows.map((row) => row.source).join(', ') || 'none';
    throw new OperatorError(`There is no import named "${source}" (found: ${sources}).`);
  }
  return removedCount;
}

/** Fills `staged_areas`, and reports the features that it skipped. */
async function stageBoundaries(client: pg.Client, input: BoundaryInput): Promise<SkipReport> {
  const skipReport: SkipReport = {};

  async function* readAreas(): AsyncGenerator<Area> {
    for await (const result of readBoundaries(input)) {
      if ('skipReason' in result) {
        recordSkip(skipReport, result);
      } else {
        yield result;
      }
    }
  }

  await stageAreas(client, readAreas());
  for (const skipped of await cleanStagedAreas(client)) {
    recordSkip(skipReport, skipped);
  }
  return skipReport;
}

/** Throws if `source` covers another region, so that `fr/boundaries.geojson` does not replace `de/boundaries.geojson`. */
async function verifySourceRegion(client: pg.Client, source: string): Promise<void> {
  const { rows } = await client.query<{ is_unrelated: boolean }>(
    `SELECT EXISTS (SELECT FROM areas WHERE source = $1) AND NOT EXISTS (
      SELECT FROM staged_areas, ST_PointOnSurface(staged_areas.geom) AS inner_point, areas
      WHERE source = $1 AND bounds && box(inner_point) AND ST_Intersects(areas.geom, inner_point)
    ) AS is_unrelated`,
    [source],
  );
  if (rows[0]?.is_unrelated) {
    throw new OperatorError(
      `An earlier import named "${source}" covers another region. ` +
        `Pass --source with a new name to keep both, or --source "${source}" to replace it.`,
    );
  }
}

async function deleteSource(client: pg.Client, source: string): Promise<number> {
  const { rowCount } = await client.query('DELETE FROM areas WHERE source = $1', [source]);
  return rowCount ?? 0;
}

function createEmptyImportError(inputPath: string, skipReport: SkipReport): OperatorError {
  const reasons = formatSkipReport(skipReport);
  return new OperatorError(
    `${inputPath} holds no usable municipality, so nothing was changed. ${reasons.join('; ') || 'It has no features'}. ` +
      'For plain GeoJSON, --name-property chooses the name.',
  );
}
