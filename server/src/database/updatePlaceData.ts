import type pg from 'pg';

const PLACE_TABLES = 'areas, area_pieces, town_candidates, translated_towns';

/**
 * Runs `update` in one transaction. Lookups keep reading the old rows until it commits, so `update` must use DELETE
 * and never TRUNCATE, which would block them.
 */
export async function updatePlaceData<Result>(client: pg.Client, update: () => Promise<Result>): Promise<Result> {
  let result: Result;
  await client.query('BEGIN');
  try {
    // This lock mode admits readers and makes a second seed or import wait.
    await client.query('LOCK TABLE areas IN EXCLUSIVE MODE');
    result = await update();
    // Statistics must commit with the rows, or the first lookups are planned for empty tables.
    await client.query(`ANALYZE ${PLACE_TABLES}`);
    await client.query('COMMIT');
  } catch (error) {
    // ROLLBACK fails only on a lost connection, where PostgreSQL has rolled back already.
    await client.query('ROLLBACK').catch(() => undefined);
    throw error;
  }
  await client.query(`VACUUM (TRUNCATE false) ${PLACE_TABLES}`);
  return result;
}
