import type { Database } from '../database/connection.ts';
import { OperatorError } from '../errors.ts';

export async function hasPlaceData(database: Database): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM areas LIMIT 1');
  return rowCount === 1;
}

/** Throws an `OperatorError` unless the database has been seeded. */
export async function verifyPlaceData(database: Database): Promise<void> {
  if (!(await hasPlaceData(database))) {
    throw new OperatorError('The database holds no place data. Run: npm run seed -w server');
  }
}
