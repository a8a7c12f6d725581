import type { StoreApi } from 'zustand/vanilla';

/** A store as its service exposes it. Only that service can change the state. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
