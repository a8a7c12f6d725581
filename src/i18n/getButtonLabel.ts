import type { I18n } from '@lingui/core';

import type { Button } from '../features/buttons/Button';
import { SPEED_UNIT_SYMBOLS } from '../features/displays/units';
import type { SpeedUnit } from '../features/settings/Settings';

import { ACTION_TITLES } from './actionTitles';

/** Returns the label that the user typed, or else the action's default in the interface language. */
export function getButtonLabel(
  { action, label, formatOverrides }: Pick<Button, 'action' | 'label' | 'formatOverrides'>,
  defaultSpeedUnit: SpeedUnit,
  i18n: I18n,
): string {
  if (label !== null) {
    return label;
  }
  if ('name' in action) {
    return action.name;
  }
  if (action.type === 'speed') {
    return SPEED_UNIT_SYMBOLS[formatOverrides.speedUnit ?? defaultSpeedUnit];
  }
  return i18n.t(ACTION_TITLES[action.type]);
}
