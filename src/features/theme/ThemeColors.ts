export const THEME_NAMES = ['day', 'night'] as const;
export const COLOR_ELEMENTS = ['background', 'button', 'label', 'topBar', 'cockpitValue', 'badge'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type ColorElement = (typeof COLOR_ELEMENTS)[number];

/** Each value has the form `#RRGGBB`. */
export type ThemeColors = Record<ColorElement, string>;

export type ColorsByTheme = Record<ThemeName, ThemeColors>;

export const DEFAULT_COLORS: ColorsByTheme = {
  day: {
    background: '#DDE3EA',
    button: '#FFFFFF',
    label: '#111820',
    topBar: '#FFFFFF',
    cockpitValue: '#0B4FC2',
    badge: '#0B4FC2',
  },
  night: {
    background: '#000000',
    button: '#181C22',
    label: '#C9CED6',
    topBar: '#0B0D10',
    cockpitValue: '#FFB347',
    badge: '#FFB347',
  },
};
