import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createSqlJsDriver } from '../../dev/fakes/createSqlJsDriver';

const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));

/** Returns a fake phone with no permission granted and, by default, an empty database. */
export async function createTestPlatform(databaseBytes?: Uint8Array) {
  const sqlJs = await initSqlJs({ wasmBinary });
  return createFakePlatform(createSqlJsDriver(sqlJs, { fileBytes: databaseBytes }));
}
