import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createSqlJsDriver } from '../../dev/fakes/createSqlJsDriver';

const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));

/** Returns a fake phone with an empty database and no permission granted. */
export async function createTestPlatform() {
  const { Database } = await initSqlJs({ wasmBinary });
  return createFakePlatform(createSqlJsDriver(new Database()));
}
