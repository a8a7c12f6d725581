import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LightSensor } from '../../src/platform/LightSensor';

import { createEmitter } from './createEmitter';

interface LightSensorState {
  isAvailable: boolean;
  /** Null models a sensor that has not delivered its first event yet. */
  illuminanceLux: number | null;
}

export interface FakeLightSensor extends LightSensor {
  store: StoreApi<LightSensorState>;
  setIlluminance: (illuminanceLux: number) => void;
  getListenerCount: () => number;
}

/** Starts in daylight. */
export function createFakeLightSensor(): FakeLightSensor {
  const store = createStore<LightSensorState>(() => ({ isAvailable: true, illuminanceLux: 5000 }));
  const emitter = createEmitter<[illuminanceLux: number]>();

  return {
    store,
    isAvailable: async () => store.getState().isAvailable,
    subscribeToIlluminance(listener) {
      const { illuminanceLux } = store.getState();
      if (illuminanceLux !== null) {
        listener(illuminanceLux);
      }
      return emitter.addListener(listener);
    },
    setIlluminance(illuminanceLux) {
      store.setState({ illuminanceLux });
      emitter.emitEvent(illuminanceLux);
    },
    getListenerCount: emitter.getListenerCount,
  };
}
