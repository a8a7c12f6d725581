import { isNumber } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';

import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { isVisiblePosition } from '../buttons/buttonLayout';
import type { ButtonService } from '../buttons/createButtonService';
import type { LocationService } from '../location/createLocationService';
import type { SettingsService } from '../settings/createSettingsService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService, WriteOptions } from '../storage/createStorageService';
import { hasFields } from '../storage/typeGuards';

import { addSegment, EMPTY_TOTALS, isTripReading, type TripReading, type TripTotals } from './TripTotals';

/** The totals change with every fix, so they are saved with this delay, and whenever the watch stops. */
const SAVE_DELAY_MS = 15_000;

const isTripTotals = hasFields<TripTotals>({ distanceM: isNumber, drivingTimeMs: isNumber, topSpeedMps: isNumber });

interface TripState {
  totals: TripTotals;
  /** True while some page has a trip button. */
  isRecording: boolean;
}

export interface TripService {
  store: ReadonlyStore<TripState>;
  loadState: () => Promise<void>;
  startService: () => void;
  /** Keeps the totals, with a notice, if the write fails. */
  resetTrip: () => Promise<void>;
}

interface Dependencies {
  scheduler: Scheduler;
  buttons: ButtonService;
  location: LocationService;
  settings: SettingsService;
  storage: StorageService;
}

export function createTripService({ scheduler, buttons, location, settings, storage }: Dependencies): TripService {
  const store = createStore<TripState>(() => ({ totals: EMPTY_TOTALS, isRecording: false }));
  const savedTotals = createDeviceValue(storage, 'tripTotals', EMPTY_TOTALS, isTripTotals);
  let cancelPendingSave: CancelTimeout | null = null;

  async function loadState(): Promise<void> {
    await savedTotals.loadValue();
    store.setState({ totals: savedTotals.store.getState() });
  }

  function saveTotals(options?: WriteOptions): Promise<boolean> {
    cancelPendingSave?.();
    cancelPendingSave = null;
    return savedTotals.updateValue(() => store.getState().totals, options);
  }

  function saveChangedTotals(): void {
    if (store.getState().totals !== savedTotals.store.getState()) {
      void saveTotals({ isSilent: true });
    }
  }

  function recordSegment(start: TripReading, end: TripReading): void {
    const totals = addSegment(store.getState().totals, start, end);
    if (totals !== store.getState().totals) {
      store.setState({ totals });
      cancelPendingSave ??= scheduler.scheduleTimeout(() => void saveTotals({ isSilent: true }), SAVE_DELAY_MS);
    }
  }

  function startRecording(): Unsubscribe {
    let lastReading: TripReading | null = null;
    return location.store.subscribe(({ reading, isWatching }) => {
      if (!isWatching) {
        lastReading = null;
        saveChangedTotals();
      } else if (reading && isTripReading(reading)) {
        if (lastReading) {
          recordSegment(lastReading, reading);
        }
        lastReading = reading;
      }
    });
  }

  function hasTripButton(): boolean {
    return buttons.store
      .getState()
      .buttons.some((button) => button.action.type === 'trip' && isVisiblePosition(button, settings.store.getState()));
  }

  function startService(): void {
    runStoreEffect([buttons.store, settings.store], hasTripButton, (isRecording) => {
      store.setState({ isRecording });
      return isRecording ? startRecording() : undefined;
    });
  }

  async function resetTrip(): Promise<void> {
    const { totals } = store.getState();
    store.setState({ totals: EMPTY_TOTALS });
    const isSaved = await saveTotals();
    if (!isSaved) {
      store.setState({ totals });
    }
  }

  return { store, loadState, startService, resetTrip };
}
