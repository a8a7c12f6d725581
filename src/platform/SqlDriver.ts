type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** The app's SQLite database. */
export interface SqlDriver {
  executeQuery: (statement: SqlStatement) => Promise<SqlRow[]>;
  /** Runs `statements` in one transaction: if one fails, it rejects and none is applied. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>;
}
