import { createStore } from 'zustand/vanilla';

import type { DeviceInfo } from '../../platform/DeviceInfo';
import type { LightSensor } from '../../platform/LightSensor';
import type { Scheduler } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ClockService } from '../clock/createClockService';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { Coordinates } from '../location/Coordinates';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { SettingsService } from '../settings/createSettingsService';
import type { ThemeMode } from '../settings/Settings';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';

import type { CoarsePositionService } from './createCoarsePositionService';
import { createLightHysteresis } from './createLightHysteresis';
import { getThemeBySun } from './daylight';
import { getThemeByHours, type SwitchHours } from './switchHours';
import type { ThemeName } from './ThemeColors';

/** Without a reading within this time, the switch hours apply until the first one arrives. */
const FIRST_READING_TIMEOUT_MS = 2_000;

interface AutomaticThemeState {
  /** Null in the background and until the light sensor's first reading. */
  themeName: ThemeName | null;
  hasLightSensor: boolean;
  /** Null while the sensor is not running. */
  illuminanceLux: number | null;
}

/** Derives the theme from the light, the time or the sun. Its sensor and timers run only in the foreground. */
export interface AutomaticThemeService {
  store: ReadonlyStore<AutomaticThemeState>;
  loadState: () => Promise<void>;
  startService: () => void;
}

interface Dependencies {
  deviceInfo: DeviceInfo;
  lightSensor: LightSensor;
  scheduler: Scheduler;
  clock: ClockService;
  coarsePosition: CoarsePositionService;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
  settings: SettingsService;
}

interface WatchOptions extends SwitchHours {
  mode: ThemeMode;
  luxThreshold: number;
  position: Coordinates | null;
}

export function getEffectiveThemeMode(themeMode: ThemeMode, hasLightSensor: boolean): ThemeMode {
  return themeMode === 'sensor' && !hasLightSensor ? 'time' : themeMode;
}

export function createAutomaticThemeService(dependencies: Dependencies): AutomaticThemeService {
  const { deviceInfo, lightSensor, scheduler, clock, coarsePosition, errors, lifecycle, settings } = dependencies;
  const store = createStore<AutomaticThemeState>(() => ({
    themeName: null,
    hasLightSensor: false,
    illuminanceLux: null,
  }));
  let wasPausedAtNight = false;

  function setThemeName(themeName: ThemeName | null): void {
    store.setState({ themeName });
  }

  function watchLight(options: WatchOptions): Unsubscribe {
    const { luxThreshold } = options;
    const hysteresis = createLightHysteresis({
      scheduler,
      luxThreshold,
      wasPausedAtNight,
      onThemeChange: setThemeName,
    });
    let stopFallback = scheduler.scheduleTimeout(() => {
      stopFallback = watchClock(options);
    }, FIRST_READING_TIMEOUT_MS);

    function handleIlluminance(illuminanceLux: number): void {
      if (store.getState().illuminanceLux === null) {
        stopFallback();
      }
      store.setState({ illuminanceLux });
      hysteresis.handleIlluminance(illuminanceLux);
    }

    const unsubscribe = errors.runWithFallback(() => lightSensor.subscribeToIlluminance(handleIlluminance), null);

    return () => {
      unsubscribe?.();
      stopFallback();
      hysteresis.cancelPendingChange();
      wasPausedAtNight = !lifecycle.isForeground() && store.getState().themeName === 'night';
      store.setState({ illuminanceLux: null });
    };
  }

  function watchClock({ mode, position, ...switchHours }: WatchOptions): Unsubscribe {
    return clock.subscribeToMinutes(() => {
      setThemeName(
        mode === 'sun' && position
          ? getThemeBySun(new Date(), position)
          : getThemeByHours(deviceInfo.getLocalDate(Date.now()), switchHours),
      );
    });
  }

  /** Returns null in the background. */
  function selectWatchOptions(): WatchOptions | null {
    if (!lifecycle.isForeground()) {
      return null;
    }
    const { themeMode, luxThreshold, dayStart, nightStart } = settings.store.getState();
    const mode = getEffectiveThemeMode(themeMode, store.getState().hasLightSensor);
    return { mode, luxThreshold, dayStart, nightStart, position: coarsePosition.store.getState() };
  }

  function startWatch(options: WatchOptions | null): Unsubscribe | undefined {
    if (!options) {
      setThemeName(null);
      return undefined;
    }
    if (options.mode === 'off') {
      setThemeName('day');
      return undefined;
    }
    return options.mode === 'sensor' ? watchLight(options) : watchClock(options);
  }

  async function loadState(): Promise<void> {
    store.setState({ hasLightSensor: (await errors.runGuarded(lightSensor.isAvailable)) ?? false });
  }

  function startService(): void {
    runStoreEffect([coarsePosition.store, lifecycle.store, settings.store], selectWatchOptions, startWatch);
  }

  return { store, loadState, startService };
}
