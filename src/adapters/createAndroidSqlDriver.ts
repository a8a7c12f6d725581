import { open, type DB } from '@op-engineering/op-sqlite';

import type { SqlDriver, SqlRow } from '../platform/SqlDriver';

const DATABASE_NAME = 'car-dock.sqlite';

export function createAndroidSqlDriver(): SqlDriver {
  let database: DB | undefined;

  /** Opens the database on first use, so that a failure rejects a call and the next call tries again. */
  function getDatabase(): DB {
    database ??= open({ name: DATABASE_NAME });
    return database;
  }

  return {
    async executeQuery({ sql, parameters }) {
      const { rows } = await getDatabase().execute(sql, parameters);
      // op-sqlite's row type also allows BLOB values, which the schema does not use.
      return rows as SqlRow[];
    },

    async executeBatch(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length > 0) {
        await getDatabase().executeBatch(statements.map(({ sql, parameters = [] }) => [sql, parameters]));
      }
    },
  };
}
