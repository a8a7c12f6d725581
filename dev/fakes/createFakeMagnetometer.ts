import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Magnetometer } from '../../src/platform/Magnetometer';

import { createEmitter } from './createEmitter';

const EARTH_FIELD_MICROTESLA = 48;

export interface FakeMagnetometer extends Magnetometer {
  store: StoreApi<{ isAvailable: boolean; fieldMicrotesla: number }>;
  setFieldStrength: (fieldMicrotesla: number) => void;
  getWatchCount: () => number;
}

export function createFakeMagnetometer(): FakeMagnetometer {
  const store = createStore(() => ({ isAvailable: true, fieldMicrotesla: EARTH_FIELD_MICROTESLA }));
  const samples = createEmitter<[fieldMicrotesla: number]>();

  return {
    store,
    isAvailable: () => store.getState().isAvailable,
    watchFieldStrength(listener) {
      listener(store.getState().fieldMicrotesla);
      return samples.addListener(listener);
    },
    setFieldStrength(fieldMicrotesla) {
      store.setState({ fieldMicrotesla });
      samples.emitEvent(fieldMicrotesla);
    },
    getWatchCount: samples.getListenerCount,
  };
}
