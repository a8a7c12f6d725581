import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { ColorElement, ThemeColors } from './ThemeColors';

extend([a11yPlugin]);

/** WCAG's minimum for text. Black or white reaches it on any colour. */
export const MIN_TEXT_CONTRAST = 4.5;

/** Each text element, and an element that it is drawn on. */
const TEXT_PAIRS: readonly { text: ColorElement; fill: ColorElement }[] = [
  { text: 'label', fill: 'button' },
  { text: 'cockpitValue', fill: 'button' },
  { text: 'label', fill: 'background' },
  { text: 'cockpitValue', fill: 'background' },
  { text: 'label', fill: 'topBar' },
];

interface ContrastWarning {
  otherElement: ColorElement;
  contrastRatio: number;
  /** Whether the app makes the text readable itself, as it does everywhere but on buttons. */
  isAdjusted: boolean;
}

/** From 1 to 21, rounded down to two decimals. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  return colord(firstColor).contrast(secondColor);
}

/** Whether white text is easier to read on `color` than black text. */
export function isDarkColor(color: string): boolean {
  return getContrastRatio(color, '#FFFFFF') > getContrastRatio(color, '#000000');
}

/** Returns the first pair with `element` whose contrast is below `MIN_TEXT_CONTRAST`. Pairs on buttons come first. */
export function findContrastWarning(colors: ThemeColors, element: ColorElement): ContrastWarning | undefined {
  return TEXT_PAIRS.filter(({ text, fill }) => text === element || fill === element)
    .map(({ text, fill }) => ({
      otherElement: text === element ? fill : text,
      contrastRatio: getContrastRatio(colors[text], colors[fill]),
      isAdjusted: fill !== 'button',
    }))
    .find(({ contrastRatio }) => contrastRatio < MIN_TEXT_CONTRAST);
}
