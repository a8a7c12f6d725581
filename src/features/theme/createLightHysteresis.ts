import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';

import type { ThemeName } from './ThemeColors';

const HOLD_DURATION_MS = 10_000;
const DAY_THRESHOLD_FACTOR = 1.5;

/** From this multiple of the threshold, a single reading is daylight rather than a street lamp. */
const DAYLIGHT_FACTOR = 10;

export interface LightHysteresis {
  handleIlluminance: (illuminanceLux: number) => void;
  cancelPendingChange: () => void;
}

interface Options {
  scheduler: Scheduler;
  luxThreshold: number;
  /** If true, the first reading means day only from `DAYLIGHT_FACTOR` times the threshold. */
  wasPausedAtNight: boolean;
  onThemeChange: (themeName: ThemeName) => void;
}

export function getDayThresholdLux(luxThreshold: number): number {
  return luxThreshold * DAY_THRESHOLD_FACTOR;
}

/**
 * Turns light readings into theme changes. The first reading applies at once. After it, the light must stay below
 * `luxThreshold` (night) or above the day threshold (day) for `HOLD_DURATION_MS`. A timeout measures that duration,
 * because the sensor sends no event while the light is constant.
 */
export function createLightHysteresis(options: Options): LightHysteresis {
  const { scheduler, luxThreshold, wasPausedAtNight, onThemeChange } = options;
  const firstReadingThresholdLux = wasPausedAtNight ? luxThreshold * DAYLIGHT_FACTOR : luxThreshold;
  let themeName: ThemeName | null = null;
  let cancelTimeout: CancelTimeout | null = null;

  function cancelPendingChange(): void {
    cancelTimeout?.();
    cancelTimeout = null;
  }

  function changeTheme(nextThemeName: ThemeName): void {
    cancelPendingChange();
    themeName = nextThemeName;
    onThemeChange(nextThemeName);
  }

  function getTargetTheme(illuminanceLux: number): ThemeName {
    if (themeName === 'night') {
      return illuminanceLux > getDayThresholdLux(luxThreshold) ? 'day' : 'night';
    }
    return illuminanceLux < luxThreshold ? 'night' : 'day';
  }

  function handleIlluminance(illuminanceLux: number): void {
    if (themeName === null) {
      changeTheme(illuminanceLux < firstReadingThresholdLux ? 'night' : 'day');
    }
    const targetThemeName = getTargetTheme(illuminanceLux);
    if (targetThemeName === themeName) {
      cancelPendingChange();
    } else {
      cancelTimeout ??= scheduler.scheduleTimeout(() => changeTheme(targetThemeName), HOLD_DURATION_MS);
    }
  }

  return { handleIlluminance, cancelPendingChange };
}
