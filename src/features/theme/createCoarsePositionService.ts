import { isNumber } from 'es-toolkit/predicate';

import type { Coordinates } from '../location/Coordinates';
import type { LocationService } from '../location/createLocationService';
import { roundCoordinates } from '../location/roundCoordinates';
import type { SettingsService } from '../settings/createSettingsService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';
import { hasFields, isNullOr } from '../storage/typeGuards';

/** Rounding to 0.1° (at most 11 km) shifts a sunset in mid-latitudes by less than a minute. */
const COORDINATE_DECIMAL_COUNT = 1;
const GRID_STEP_DEG = 10 ** -COORDINATE_DECIMAL_COUNT;

const isCoordinates = hasFields<Coordinates>({ latitude: isNumber, longitude: isNumber });

/** The last position, rounded. It is stored only while the theme follows the sun, and is null otherwise. */
export interface CoarsePositionService {
  store: ReadonlyStore<Coordinates | null>;
  loadState: () => Promise<void>;
  startService: () => void;
}

interface Dependencies {
  location: LocationService;
  settings: SettingsService;
  storage: StorageService;
}

/** A whole step, so that GPS noise at a rounding boundary causes no writes. */
function isWithinGridStep(first: Coordinates, second: Coordinates): boolean {
  return (
    Math.abs(first.latitude - second.latitude) < GRID_STEP_DEG &&
    Math.abs(first.longitude - second.longitude) < GRID_STEP_DEG
  );
}

export function createCoarsePositionService({ location, settings, storage }: Dependencies): CoarsePositionService {
  const storedPosition = createDeviceValue(storage, 'coarsePosition', null, isNullOr(isCoordinates));

  function startService(): void {
    let lastPosition = storedPosition.store.getState();

    location.store.subscribe(({ reading }) => {
      if (reading && !(lastPosition && isWithinGridStep(lastPosition, reading))) {
        lastPosition = roundCoordinates(reading, COORDINATE_DECIMAL_COUNT);
      }
    });

    runStoreEffect(
      [location.store, settings.store],
      () => (settings.store.getState().themeMode === 'sun' ? lastPosition : null),
      (position) => {
        if (position !== storedPosition.store.getState()) {
          void storedPosition.updateValue(() => position);
        }
      },
    );
  }

  return { store: storedPosition.store, loadState: storedPosition.loadValue, startService };
}
