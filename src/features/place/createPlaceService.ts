import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { PlaceLookup, PlaceResult } from '../../platform/PlaceLookup';
import type { Scheduler } from '../../platform/Scheduler';
import type { Coordinates } from '../location/Coordinates';
import type { LocationService } from '../location/createLocationService';
import { roundCoordinates } from '../location/roundCoordinates';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { SettingsService } from '../settings/createSettingsService';
import type { ReadonlyStore } from '../state/ReadonlyStore';

import { getNextPlaceState, INITIAL_PLACE_STATE, type PlaceState } from './getNextPlaceState';
import { isRequestDue, type PlaceRequest } from './isRequestDue';

const REQUEST_TIMEOUT_MS = 8_000;
/** About 100 m: enough for a town, too coarse for a house. */
const COORDINATE_DECIMAL_COUNT = 3;

export interface PlaceService {
  store: ReadonlyStore<PlaceState>;
  startService: () => void;
}

interface Dependencies {
  placeLookup: PlaceLookup;
  scheduler: Scheduler;
  errors: ErrorReporter;
  location: LocationService;
  settings: SettingsService;
}

export function createPlaceService({ placeLookup, scheduler, errors, location, settings }: Dependencies): PlaceService {
  const store = createStore<PlaceState>(() => INITIAL_PLACE_STATE);
  const runInOrder = pLimit(1);
  let lastPosition: Coordinates | null = null;
  let lastRequest: PlaceRequest | null = null;
  let resolvedRequest: PlaceRequest | null = null;
  let requestCount = 0;
  let appliedRequestNumber = 0;
  let rateLimitEndMs = 0;

  async function fetchResult({ position, language }: PlaceRequest): Promise<PlaceResult> {
    const query = { ...roundCoordinates(position, COORDINATE_DECIMAL_COUNT), language };
    const controller = new AbortController();
    const cancelTimeout = scheduler.scheduleTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const result = await placeLookup.findPlace(query, controller.signal);
    cancelTimeout();
    return result;
  }

  async function sendRequest(request: PlaceRequest, requestNumber: number): Promise<void> {
    const result = await fetchResult(request);
    if (result.status === 'rateLimited') {
      rateLimitEndMs = scheduler.getElapsedMs() + result.retryAfterMs;
    }
    if (requestNumber < appliedRequestNumber) {
      return;
    }
    appliedRequestNumber = requestNumber;
    if (result.status === 'success' && result.place.countryCode !== null) {
      resolvedRequest = request;
    }
    await runInOrder(async () => store.setState(await getNextPlaceState(store.getState(), request, result)));
  }

  function requestIfDue(position: Coordinates): void {
    const request = {
      position,
      language: settings.store.getState().placeLanguage,
      createdAtMs: scheduler.getElapsedMs(),
    };
    if (request.createdAtMs >= rateLimitEndMs && isRequestDue(request, lastRequest, resolvedRequest === lastRequest)) {
      lastRequest = request;
      requestCount += 1;
      void errors.runGuarded(() => sendRequest(request, requestCount));
    }
  }

  function startService(): void {
    location.store.subscribe(({ reading }) => {
      if (reading && location.isDisplayed()) {
        lastPosition = reading;
        requestIfDue(reading);
      }
    });
    settings.store.subscribe(({ placeLanguage }, previousSettings) => {
      if (lastPosition && placeLanguage !== previousSettings.placeLanguage) {
        requestIfDue(lastPosition);
      }
    });
  }

  return { store, startService };
}
