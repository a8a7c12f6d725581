import path from 'node:path';

import type pg from 'pg';

import { getErrorCode, OperatorError } from '../errors.ts';

import type { Database } from './connection.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
const INSUFFICIENT_PRIVILEGE = '42501';

/** Enables PostGIS and applies the pending migrations. Returns how many were applied. */
export async function migrateDatabase(client: pg.Client): Promise<number> {
  await enablePostgis(client);
  // Loaded here so that the server, which only verifies the schema, does not hold it in memory.
  const { runner } = await import('node-pg-migrate');
  const migrations = await runner({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return migrations.length;
}

/** Throws an `OperatorError` unless PostGIS is enabled and the tables exist. */
export async function verifySchema(database: Database): Promise<void> {
  const { rows } = await database.query<{ has_postgis: boolean; has_tables: boolean }>(`
    SELECT EXISTS (SELECT FROM pg_extension WHERE extname = 'postgis') AS has_postgis,
      to_regclass('area_pieces') IS NOT NULL AS has_tables`);
  if (!rows[0]?.has_postgis) {
    throw new OperatorError('The PostGIS extension is not enabled in this database. Run: npm run migrate -w server');
  }
  if (!rows[0].has_tables) {
    throw new OperatorError('The database has no place tables. Run: npm run migrate -w server');
  }
}

async function enablePostgis(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`SELECT FROM pg_available_extensions WHERE name = 'postgis'`);
  if (rowCount === 0) {
    throw new OperatorError(
      'PostGIS is not installed on the PostgreSQL server. Install it (Debian: postgresql-postgis), then migrate again.',
    );
  }
  try {
    await client.query('CREATE EXTENSION IF NOT EXISTS postgis');
  } catch (error) {
    if (getErrorCode(error) !== INSUFFICIENT_PRIVILEGE) {
      throw error;
    }
    throw new OperatorError(
      'This role may not enable PostGIS. As a superuser, run "CREATE EXTENSION postgis" in the database, then migrate again.',
    );
  }
}
