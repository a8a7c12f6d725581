import { createStore } from 'zustand/vanilla';

import type { AlertTone } from '../../platform/AlertTone';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { LocationService } from '../location/createLocationService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { SettingsService } from '../settings/createSettingsService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';

import { INITIAL_ALERT_STATE, reduceAlertState, type AlertState } from './reduceAlertState';
import type { SpeedLimitSettings } from './speedLimit';

export interface SpeedAlertService {
  store: ReadonlyStore<AlertState>;
  startService: () => void;
}

interface Dependencies {
  alertTone: AlertTone;
  errors: ErrorReporter;
  location: LocationService;
  settings: SettingsService;
}

export function createSpeedAlertService({ alertTone, errors, location, settings }: Dependencies): SpeedAlertService {
  const store = createStore<AlertState>(() => INITIAL_ALERT_STATE);

  /** Returns null while the alert is switched off. */
  function selectLimit(): SpeedLimitSettings | null {
    const { speedAlert, speedAlertLimitKmh, speedUnit } = settings.store.getState();
    return speedAlert ? { speedAlertLimitKmh, speedUnit } : null;
  }

  function watchSpeed(limit: SpeedLimitSettings): Unsubscribe {
    const unsubscribe = location.store.subscribe(({ reading }) => {
      const previousState = store.getState();
      const state = reduceAlertState(previousState, reading, limit);
      store.setState(state);
      if (previousState.isArmed && !state.isArmed) {
        void errors.runGuarded(alertTone.playTone);
      }
    });
    return () => {
      unsubscribe();
      store.setState(INITIAL_ALERT_STATE);
    };
  }

  function startService(): void {
    runStoreEffect([settings.store], selectLimit, (limit) => (limit ? watchSpeed(limit) : undefined));
  }

  return { store, startService };
}
