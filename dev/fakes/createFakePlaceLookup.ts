import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Place, PlaceLookup, PlaceQuery, PlaceResult } from '../../src/platform/PlaceLookup';

import type { FakeConnectivity } from './createFakeConnectivity';

const PLACE_RADIUS_DEG = 0.2;
const RETRY_AFTER_MS = 120_000;

const PLACES: (Place & { latitude: number; longitude: number; translations?: Record<string, string> })[] = [
  { name: 'Berlin', countryCode: 'DE', latitude: 52.52, longitude: 13.4, translations: { it: 'Berlino' } },
  { name: 'München', countryCode: 'DE', latitude: 48.14, longitude: 11.58, translations: { en: 'Munich' } },
  { name: 'Regensburg', countryCode: 'DE', latitude: 49.02, longitude: 12.1 },
  { name: 'Sottrum', countryCode: 'DE', latitude: 53.1, longitude: 9.15 },
  { name: 'Bremen', countryCode: 'DE', latitude: 53.08, longitude: 8.8 },
  { name: 'Paris', countryCode: 'FR', latitude: 48.86, longitude: 2.35 },
  { name: null, countryCode: 'AU', latitude: -25, longitude: 125 },
];

interface ServerState {
  status: PlaceResult['status'];
  latencyMs: number;
  queries: PlaceQuery[];
}

export interface FakePlaceLookup extends PlaceLookup {
  store: StoreApi<ServerState>;
}

/** Everything outside `PLACES` is open sea. */
function getPlace({ latitude, longitude, language }: PlaceQuery): Place {
  const place = PLACES.find(
    (candidate) => Math.hypot(candidate.latitude - latitude, candidate.longitude - longitude) < PLACE_RADIUS_DEG,
  );
  return { name: place?.translations?.[language] ?? place?.name ?? null, countryCode: place?.countryCode ?? null };
}

export function createFakePlaceLookup(connectivity: FakeConnectivity): FakePlaceLookup {
  const store = createStore<ServerState>(() => ({ status: 'success', latencyMs: 0, queries: [] }));

  function getResult(query: PlaceQuery): PlaceResult {
    const status = connectivity.store.getState().isOnline ? store.getState().status : 'unavailable';
    if (status === 'success') {
      return { status, place: getPlace(query) };
    }
    return status === 'rateLimited' ? { status, retryAfterMs: RETRY_AFTER_MS } : { status };
  }

  async function findPlace(query: PlaceQuery, signal: AbortSignal): Promise<PlaceResult> {
    const { latencyMs, queries } = store.getState();
    const result = getResult(query);
    store.setState({ queries: [...queries, query] });
    if (latencyMs === 0) {
      return result;
    }
    return new Promise((resolve) => {
      setTimeout(() => resolve(result), latencyMs);
      signal.addEventListener('abort', () => resolve({ status: 'unavailable' }));
    });
  }

  return { store, findPlace };
}
