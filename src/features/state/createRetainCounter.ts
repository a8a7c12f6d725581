import { once } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../platform/Unsubscribe';

import type { ReadonlyStore } from './ReadonlyStore';

/** The reference count of a shared resource. */
export interface RetainCounter {
  store: ReadonlyStore<number>;
  isRetained: () => boolean;
  /** Increments the count until the returned function is called. */
  retainResource: () => Unsubscribe;
}

export function createRetainCounter(): RetainCounter {
  const store = createStore<number>(() => 0);

  function retainResource(): Unsubscribe {
    store.setState((count) => count + 1);
    return once(() => store.setState((count) => count - 1));
  }

  return { store, isRetained: () => store.getState() > 0, retainResource };
}
