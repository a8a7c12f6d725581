import { createStore } from 'zustand/vanilla';

import type { DeviceInfo } from '../../platform/DeviceInfo';
import type { Scheduler } from '../../platform/Scheduler';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { SettingsService } from '../settings/createSettingsService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';
import { isNullOr, isOneOf } from '../storage/typeGuards';

import type { AutomaticThemeService } from './createAutomaticThemeService';
import { getThemeByHours } from './switchHours';
import { THEME_NAMES, type ThemeName } from './ThemeColors';

/** After this long in the background, night may have fallen since the last light reading. */
const READING_LIFETIME_MS = 10 * 60_000;

/** After this long in the background, a whole day or night may have passed unobserved. */
const OVERRIDE_LIFETIME_MS = 4 * 60 * 60_000;

/** The theme that the app shows: the automatic one, unless the user has overridden it. */
export interface ThemeService {
  store: ReadonlyStore<{ themeName: ThemeName }>;
  loadState: () => Promise<void>;
  startService: () => void;
  /** Shows the other theme until the next automatic change. With the mode `off` it lasts, also across a restart. */
  toggleTheme: () => void;
}

interface Dependencies {
  deviceInfo: DeviceInfo;
  scheduler: Scheduler;
  automaticTheme: AutomaticThemeService;
  lifecycle: LifecycleService;
  settings: SettingsService;
  storage: StorageService;
}

export function createThemeService(dependencies: Dependencies): ThemeService {
  const { deviceInfo, scheduler, automaticTheme, lifecycle, settings, storage } = dependencies;
  // Night until the automatic theme is known: a dark frame by day is harmless, a white one at night is not.
  const store = createStore<{ themeName: ThemeName }>(() => ({ themeName: 'night' }));
  const storedOverride = createDeviceValue(storage, 'themeOverride', null, isNullOr(isOneOf(THEME_NAMES)));
  // Changes before its write is committed, so that an expired override is never rendered.
  let override: ThemeName | null = null;
  let pausedAtMs = 0;

  function isAutomatic(): boolean {
    return settings.store.getState().themeMode !== 'off';
  }

  /** `fallbackThemeName` applies while there is neither an override nor an automatic theme. */
  function updateTheme(fallbackThemeName = store.getState().themeName): void {
    const themeName = override ?? automaticTheme.store.getState().themeName ?? fallbackThemeName;
    if (themeName !== store.getState().themeName) {
      store.setState({ themeName });
    }
  }

  function setOverride(themeName: ThemeName | null): void {
    if (themeName !== override) {
      override = themeName;
      void storedOverride.updateValue(() => themeName);
      updateTheme();
    }
  }

  function handleAutomaticThemeChange(): void {
    if (automaticTheme.store.getState().themeName === override) {
      setOverride(null);
    }
    updateTheme();
  }

  function handleResume(): void {
    const pauseDurationMs = scheduler.getElapsedMs() - pausedAtMs;
    if (pauseDurationMs >= OVERRIDE_LIFETIME_MS && isAutomatic()) {
      setOverride(null);
    }
    const localDate = deviceInfo.getLocalDate(Date.now());
    if (pauseDurationMs >= READING_LIFETIME_MS && getThemeByHours(localDate, settings.store.getState()) === 'night') {
      updateTheme('night');
    }
  }

  function startService(): void {
    override = storedOverride.store.getState();
    if (isAutomatic()) {
      setOverride(null);
    }
    updateTheme();

    automaticTheme.store.subscribe(handleAutomaticThemeChange);
    lifecycle.addResumeListener(handleResume);
    lifecycle.store.subscribe((state, previousState) => {
      if (previousState.isForeground && !state.isForeground) {
        pausedAtMs = scheduler.getElapsedMs();
      }
    });
    settings.store.subscribe((state, previousState) => {
      if (state.themeMode !== previousState.themeMode) {
        setOverride(null);
      }
    });
  }

  function toggleTheme(): void {
    const themeName = store.getState().themeName === 'day' ? 'night' : 'day';
    setOverride(themeName === automaticTheme.store.getState().themeName ? null : themeName);
  }

  return { store, loadState: storedOverride.loadValue, startService, toggleTheme };
}
