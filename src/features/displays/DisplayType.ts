import type { DisplayFormats } from '../settings/Settings';

const GPS_DISPLAY_TYPES = ['speed', 'direction', 'altitude'] as const;

/** In the order in which the Cockpit arranges them. */
export const DISPLAY_TYPES = [...GPS_DISPLAY_TYPES, 'time', 'date'] as const;

export type DisplayType = (typeof DISPLAY_TYPES)[number];

/** The setting that formats each display. */
export const FORMAT_KEYS: Record<DisplayType, keyof DisplayFormats> = {
  speed: 'speedUnit',
  direction: 'directionLanguage',
  altitude: 'altitudeUnit',
  time: 'clockFormat',
  date: 'dateStyle',
};

export function isDisplayType(type: string): type is DisplayType {
  return DISPLAY_TYPES.some((displayType) => displayType === type);
}

export function isGpsDisplayType(type: string): boolean {
  return GPS_DISPLAY_TYPES.some((displayType) => displayType === type);
}
