type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export type DatabaseProblem = 'corrupt' | 'diskFull' | 'newerVersion';

/** A database failure that has a remedy of its own. */
export class DatabaseError extends Error {
  override readonly name = 'DatabaseError';
  readonly problem: DatabaseProblem;

  constructor(problem: DatabaseProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}

export function getDatabaseProblem(error: unknown): DatabaseProblem | null {
  return error instanceof DatabaseError ? error.problem : null;
}

/** The app's SQLite database. A statement rejects with a `DatabaseError` if the file is corrupt or the disk is full. */
export interface SqlDriver {
  executeQuery: (statement: SqlStatement) => Promise<SqlRow[]>;
  /** Runs `statements` in one transaction: if one fails, it rejects and none is applied. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>;
  /** Closes the database and renames its files, so that the next statement opens an empty one. Deletes nothing. */
  quarantineDatabase: () => Promise<void>;
  countQuarantinedDatabases: () => Promise<number>;
}
