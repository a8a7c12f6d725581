import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { StoreApi } from 'zustand/vanilla';

import type { SqlDriver } from '../src/platform/SqlDriver';

import { createFakePlatform, type FakePlatform } from './fakes/createFakePlatform';
import { createSqlJsDriver } from './fakes/createSqlJsDriver';

const DATABASE_KEY = 'database';

async function openPersistedDatabase(): Promise<SqlDriver> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return createSqlJsDriver(sqlJs, {
    fileBytes: Uint8Array.fromBase64(localStorage.getItem(DATABASE_KEY) ?? ''),
    onCommit: (database) => localStorage.setItem(DATABASE_KEY, database.export().toBase64()),
  });
}

function persistStore<State>(key: string, store: StoreApi<State>): void {
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<State>);
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}

/** Returns the fake device. State that is persistent on a phone is stored in `localStorage`. */
export async function createPreviewPlatform(): Promise<FakePlatform> {
  const platform = createFakePlatform(await openPersistedDatabase());
  persistStore('adNetwork', platform.adNetwork.store);
  persistStore('billing', platform.billing.store);
  persistStore('deviceInfo', platform.deviceInfo.store);
  persistStore('imageStore', platform.imageStore.store);
  persistStore('lightSensor', platform.lightSensor.store);
  persistStore('permissions', platform.permissions.store);
  persistStore('widgetHost', platform.widgetHost.store);
  return platform;
}
