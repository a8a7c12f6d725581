import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

import { getContrastRatio, isDarkColor, MIN_TEXT_CONTRAST } from '../../features/theme/contrast';
import type { ThemeColors } from '../../features/theme/ThemeColors';

extend([mixPlugin]);

/** WCAG's minimum for large text and for graphics. */
const MIN_GRAPHIC_CONTRAST = 3;

/** Higher than `MIN_TEXT_CONTRAST`, at which a replaced label colour would look disabled. */
const REPLACED_LABEL_CONTRAST = 10;

/** How far a derived colour is mixed from its source colour towards its target colour. */
const DERIVED_MIX_RATIO = { secondaryText: 0.3, outline: 0.45, tintedSurface: 0.12 };

const PRESSED_OVERLAY_ALPHA = 0.14;
const ERROR_COLOR = { onDark: '#FF8A80', onLight: '#B3261E' };

const CONTRAST_MIX_RATIOS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];

/** The user's six colours as one surface shows them, and every other colour of the app derived from them. */
export interface Palette extends ThemeColors {
  /** Marks what is selected or primary on set-up screens. */
  accent: string;
  accentText: string;
  badgeText: string;
  secondaryText: string;
  errorText: string;
  outline: string;
  /** Translucent: laid over a control while it is pressed. */
  pressedOverlay: string;
  /** Translucent: laid over the screen behind a dialog. */
  scrim: string;
}

/**
 * What content is drawn on: set-up screens, menus and dialogs; the top bar; the background of the driving screens; one
 * of their tiles; or the tile of a toggle that is on. Only `tile` shows colours that are hard to read as the user chose
 * them. On every other surface, all text colours are readable on the surface and on its `background` and `button` fills.
 */
export type SurfaceName = 'setup' | 'topBar' | 'background' | 'tile' | 'activeTile';

/** Mixes in RGB, because the default, Lab, turns a lightened blue violet. */
function mixColors(color: string, targetColor: string, ratio: number): string {
  return colord(color).mix(targetColor, ratio, 'rgb').toHex();
}

function pickBlackOrWhite(fillColor: string): string {
  return isDarkColor(fillColor) ? '#FFFFFF' : '#000000';
}

function hasContrast(color: string, otherColors: string[], minRatio = MIN_TEXT_CONTRAST): boolean {
  return otherColors.every((otherColor) => getContrastRatio(color, otherColor) >= minRatio);
}

/** Moves `color` towards `targetColor` as far as is needed for `minRatio` with each of `otherColors`. */
function raiseContrast(color: string, targetColor: string, otherColors: string[], minRatio?: number): string {
  if (hasContrast(color, otherColors, minRatio)) {
    return color;
  }
  const mixRatio = CONTRAST_MIX_RATIOS.find((ratio) =>
    hasContrast(mixColors(color, targetColor, ratio), otherColors, minRatio),
  );
  return mixRatio === undefined ? targetColor : mixColors(color, targetColor, mixRatio);
}

/** Adds the derived colours. They are readable on `fillColors` if the label colour is. */
function derivePalette(colors: ThemeColors, fillColors: string[]): Palette {
  const { background, button, label } = colors;
  const accent = raiseContrast(colors.cockpitValue, label, fillColors);
  return {
    ...colors,
    accent,
    accentText: pickBlackOrWhite(accent),
    badgeText: pickBlackOrWhite(colors.badge),
    secondaryText: raiseContrast(mixColors(label, button, DERIVED_MIX_RATIO.secondaryText), label, fillColors),
    errorText: raiseContrast(isDarkColor(button) ? ERROR_COLOR.onDark : ERROR_COLOR.onLight, label, fillColors),
    outline: raiseContrast(
      mixColors(label, background, DERIVED_MIX_RATIO.outline),
      label,
      fillColors,
      MIN_GRAPHIC_CONTRAST,
    ),
    pressedOverlay: colord(label).alpha(PRESSED_OVERLAY_ALPHA).toRgbString(),
    scrim: 'rgba(0, 0, 0, 0.6)',
  };
}

/** Keeps `surfaceColor`, and changes each other colour only if text would be hard to read. */
function createReadablePalette(colors: ThemeColors, surfaceColor: string): Palette {
  const label = hasContrast(colors.label, [surfaceColor])
    ? colors.label
    : raiseContrast(colors.label, pickBlackOrWhite(surfaceColor), [surfaceColor], REPLACED_LABEL_CONTRAST);
  const tintedSurface = raiseContrast(mixColors(surfaceColor, label, DERIVED_MIX_RATIO.tintedSurface), surfaceColor, [
    label,
  ]);
  const background = hasContrast(colors.background, [label]) ? colors.background : tintedSurface;
  const button = hasContrast(colors.button, [label]) ? colors.button : tintedSurface;

  const palette = derivePalette({ ...colors, label, background, button }, [surfaceColor, background, button]);
  const isValueReadable = hasContrast(colors.cockpitValue, [surfaceColor], MIN_GRAPHIC_CONTRAST);
  return isValueReadable ? palette : { ...palette, cockpitValue: palette.accent };
}

export function createPalettes(colors: ThemeColors): Record<SurfaceName, Palette> {
  const { background, button, topBar } = colors;
  const topBarBadge = raiseContrast(colors.badge, pickBlackOrWhite(topBar), [topBar], MIN_GRAPHIC_CONTRAST);
  const tile = derivePalette(colors, [button]);
  return {
    setup: createReadablePalette(colors, button),
    topBar: createReadablePalette({ ...colors, badge: topBarBadge }, topBar),
    background: createReadablePalette(colors, background),
    tile,
    activeTile: createReadablePalette({ ...colors, button: tile.accent, label: tile.accentText }, tile.accent),
  };
}
