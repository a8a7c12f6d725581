import { createStore } from 'zustand/vanilla';

import type { SqlRow } from '../../platform/SqlDriver';
import type { ReadonlyStore } from '../state/ReadonlyStore';

import type { PendingWrite, StorageService, WriteOptions } from './createStorageService';
import type { TypeGuard } from './typeGuards';

/** A small JSON value that survives a restart but belongs to this device, so no backup contains it. */
export interface DeviceValue<Value> {
  store: ReadonlyStore<Value>;
  loadValue: () => Promise<void>;
  /** `getNextValue` receives the result of all earlier writes. Resolves to whether the write was committed. */
  updateValue: (getNextValue: (value: Value) => Value, options?: WriteOptions) => Promise<boolean>;
  /** Prepares replacing the value as part of a larger transaction. */
  prepareWrite: (value: Value) => PendingWrite;
}

/** A stored value that fails `isValue` is reported, without its content, and replaced by `defaultValue`. */
export function createDeviceValue<Value>(
  storage: StorageService,
  key: string,
  defaultValue: NoInfer<Value>,
  isValue: TypeGuard<Value>,
): DeviceValue<Value> {
  const store = createStore<Value>(() => defaultValue);

  function parseRow(row: SqlRow): Value {
    const value: unknown = JSON.parse(String(row.value_json));
    if (!isValue(value)) {
      throw new TypeError(`value_json of device value ${key} has the wrong shape`);
    }
    return value;
  }

  async function loadValue(): Promise<void> {
    const [value = defaultValue] = await storage.readRows(
      { sql: 'SELECT value_json FROM device_values WHERE key = ?', parameters: [key] },
      parseRow,
    );
    store.setState(value, true);
  }

  function prepareWrite(value: Value): PendingWrite {
    return {
      statements: [
        { sql: 'REPLACE INTO device_values (key, value_json) VALUES (?, ?)', parameters: [key, JSON.stringify(value)] },
      ],
      onCommit: () => store.setState(value, true),
    };
  }

  return {
    store,
    loadValue,
    prepareWrite,
    updateValue: (getNextValue, options) =>
      storage.commitWrite(() => prepareWrite(getNextValue(store.getState())), options),
  };
}
