import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../state/ReadonlyStore';

import type { PendingWrite, StorageService } from './createStorageService';

/** A small JSON value that survives a restart but belongs to this device, so no backup contains it. */
export interface DeviceValue<Value> {
  store: ReadonlyStore<Value>;
  loadValue: () => Promise<void>;
  /** `getNextValue` receives the value that all earlier writes left. Resolves to whether the write was committed. */
  updateValue: (getNextValue: (value: Value) => Value) => Promise<boolean>;
  /** Prepares replacing the value as part of a larger transaction. */
  prepareWrite: (value: Value) => PendingWrite;
}

export function createDeviceValue<Value>(
  storage: StorageService,
  key: string,
  defaultValue: Value,
): DeviceValue<Value> {
  const store = createStore<Value>(() => defaultValue);

  async function loadValue(): Promise<void> {
    const [value = defaultValue] = await storage.readRows(
      { sql: 'SELECT value_json FROM device_values WHERE key = ?', parameters: [key] },
      (row) => JSON.parse(String(row.value_json)) as Value,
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
    updateValue: (getNextValue) => storage.commitWrite(() => prepareWrite(getNextValue(store.getState()))),
  };
}
