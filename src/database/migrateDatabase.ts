import { DatabaseError, type SqlDriver } from '../platform/SqlDriver';

import { MIGRATIONS } from './migrations';

/** Reading the tables is no substitute: a damaged index or free list makes only the writes fail. */
async function checkIntegrity(sqlDriver: SqlDriver): Promise<void> {
  const [row] = await sqlDriver.executeQuery({ sql: 'PRAGMA integrity_check(1)' });
  if (row?.integrity_check !== 'ok') {
    throw new DatabaseError('corrupt', `integrity_check must return ok, received ${String(row?.integrity_check)}`);
  }
}

/** Applies the pending migrations in one transaction. Rejects, without writing, for a newer or corrupt database. */
export async function migrateDatabase(sqlDriver: SqlDriver): Promise<void> {
  const [row] = await sqlDriver.executeQuery({ sql: 'PRAGMA user_version' });
  const schemaVersion = Number(row?.user_version);

  if (schemaVersion > MIGRATIONS.length) {
    throw new DatabaseError(
      'newerVersion',
      `schemaVersion must be at most ${MIGRATIONS.length}, received ${schemaVersion}`,
    );
  }
  await checkIntegrity(sqlDriver);
  if (schemaVersion === MIGRATIONS.length) {
    return;
  }

  const pendingSql = [...MIGRATIONS.slice(schemaVersion).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await sqlDriver.executeBatch(pendingSql.map((sql) => ({ sql })));
}
