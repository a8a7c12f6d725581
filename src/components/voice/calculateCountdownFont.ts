import { clamp } from 'es-toolkit/math';

import { estimateTextWidthEm } from '../text/estimateTextWidthEm';

const MIN_FONT_SIZE = 24;
const MAX_FONT_SIZE = 32;
const LINE_HEIGHT_EM = 1.25;

/** Returns the largest font, in sp, in which each word of `title` fits `lineWidthSp`. */
export function calculateCountdownFont(title: string, lineWidthSp: number): { fontSize: number; lineHeight: number } {
  const maxWordWidthEm = Math.max(...title.split(/[\s-]/).map(estimateTextWidthEm));
  const fontSize = clamp(Math.floor(lineWidthSp / maxWordWidthEm), MIN_FONT_SIZE, MAX_FONT_SIZE);
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM };
}
