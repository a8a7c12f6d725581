import type { SqlDriver } from '../platform/SqlDriver';

import { MIGRATIONS } from './migrations';

/** Applies the pending migrations in one transaction. Rejects, without writing, if the schema is newer than the app. */
export async function migrateDatabase(sqlDriver: SqlDriver): Promise<void> {
  const [row] = await sqlDriver.executeQuery({ sql: 'PRAGMA user_version' });
  const schemaVersion = Number(row?.user_version);

  if (schemaVersion > MIGRATIONS.length) {
    throw new RangeError(`schemaVersion must be at most ${MIGRATIONS.length}, received ${schemaVersion}`);
  }
  if (schemaVersion === MIGRATIONS.length) {
    return;
  }

  const pendingSql = [...MIGRATIONS.slice(schemaVersion).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await sqlDriver.executeBatch(pendingSql.map((sql) => ({ sql })));
}
