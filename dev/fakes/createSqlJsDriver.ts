import type { Database } from 'sql.js';

import type { SqlDriver, SqlRow } from '../../src/platform/SqlDriver';

/** Runs the app's SQL on real SQLite, compiled to WebAssembly. */
export function createSqlJsDriver(database: Database, onCommit?: () => void): SqlDriver {
  return {
    async executeQuery({ sql, parameters }) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as SqlRow);
    },

    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(({ sql, parameters }) => database.run(sql, parameters));
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      onCommit?.();
    },
  };
}
