import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';

import type { ThemeName } from './ThemeColors';

const HOLD_DURATION_MS = 10_000;
const DAY_THRESHOLD_FACTOR = 1.5;

export interface LightHysteresis {
  handleIlluminance: (illuminanceLux: number) => void;
  cancelPendingChange: () => void;
}

interface Options {
  scheduler: Scheduler;
  luxThreshold: number;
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
export function createLightHysteresis({ scheduler, luxThreshold, onThemeChange }: Options): LightHysteresis {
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
    const targetThemeName = getTargetTheme(illuminanceLux);
    if (themeName === null) {
      changeTheme(targetThemeName);
    } else if (targetThemeName === themeName) {
      cancelPendingChange();
    } else {
      cancelTimeout ??= scheduler.scheduleTimeout(() => changeTheme(targetThemeName), HOLD_DURATION_MS);
    }
  }

  return { handleIlluminance, cancelPendingChange };
}
