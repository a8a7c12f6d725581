import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import type { ThemeColors } from '../../features/theme/ThemeColors';

extend([a11yPlugin, mixPlugin]);

/** The user's six colours, and every other colour of the app derived from them. */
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

/** Returns whichever of the two colours contrasts more with `backgroundColor`. */
function pickReadableColor(backgroundColor: string, darkColor: string, lightColor: string): string {
  const background = colord(backgroundColor);
  return background.contrast(darkColor) >= background.contrast(lightColor) ? darkColor : lightColor;
}

function getSecondaryTextColor({ label, button, background }: ThemeColors): string {
  const mutedLabel = colord(label).mix(button, 0.3);
  return mutedLabel.isReadable(button) && mutedLabel.isReadable(background) ? mutedLabel.toHex() : label;
}

export function createPalette(colors: ThemeColors): Palette {
  return {
    ...colors,
    accent: colors.cockpitValue,
    accentText: pickReadableColor(colors.cockpitValue, '#000000', '#FFFFFF'),
    badgeText: pickReadableColor(colors.badge, '#000000', '#FFFFFF'),
    secondaryText: getSecondaryTextColor(colors),
    errorText: pickReadableColor(colors.button, '#B3261E', '#FF8A80'),
    outline: colord(colors.label).mix(colors.background, 0.45).toHex(),
    pressedOverlay: colord(colors.label).alpha(0.14).toRgbString(),
    scrim: 'rgba(0, 0, 0, 0.6)',
  };
}
