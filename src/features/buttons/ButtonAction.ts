import { isPlainObject } from 'es-toolkit/predicate';

import { DISPLAY_TYPES } from '../displays/DisplayType';

export const MEDIA_AND_VOLUME_TYPES = [
  'playPause',
  'stopPlayback',
  'nextTrack',
  'previousTrack',
  'nowPlaying',
  'volumeUp',
  'volumeDown',
  'mute',
] as const;

/** The action types that carry no further data. */
export const SIMPLE_ACTION_TYPES = [
  ...DISPLAY_TYPES,
  'trip',
  ...MEDIA_AND_VOLUME_TYPES,
  'speaker',
  'voiceCommand',
  'themeToggle',
  'exit',
] as const;

export type SimpleActionType = (typeof SIMPLE_ACTION_TYPES)[number];

/** An action's `name` is the name of its target at the time of assignment, and the button's default label. */
export type ButtonAction =
  | { type: SimpleActionType }
  // Stores the package, not the activity, because updates rename activities.
  | { type: 'app'; name: string; packageName: string }
  | { type: 'appShortcut'; name: string; packageName: string; shortcutId: string }
  | { type: 'intentShortcut'; name: string; packageName: string; intentUri: string }
  | { type: 'dial'; name: string; phoneNumber: string }
  | { type: 'destination'; name: string; destination: string }
  // `provider` is a flattened component name. `widgetId` is null until the widget is bound on this device.
  | { type: 'widget'; name: string; provider: string; widgetId: number | null };

export type ActionType = ButtonAction['type'];

/** The string fields that each action type with a target requires. */
const TARGET_FIELDS: Record<Exclude<ActionType, SimpleActionType>, readonly string[]> = {
  app: ['name', 'packageName'],
  appShortcut: ['name', 'packageName', 'shortcutId'],
  intentShortcut: ['name', 'packageName', 'intentUri'],
  dial: ['name', 'phoneNumber'],
  destination: ['name', 'destination'],
  widget: ['name', 'provider'],
};

/** Checks a stored action's type and required fields. Backup files get a stricter validation of their own. */
export function isButtonAction(value: unknown): value is ButtonAction {
  if (!isPlainObject(value)) {
    return false;
  }
  const targetFields = Object.entries(TARGET_FIELDS).find(([type]) => type === value.type)?.[1];
  return targetFields
    ? targetFields.every((field) => typeof value[field] === 'string')
    : SIMPLE_ACTION_TYPES.some((type) => type === value.type);
}
