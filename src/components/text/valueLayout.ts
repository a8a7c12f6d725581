import { sumBy } from 'es-toolkit/math';

import type { Size } from '../../features/buttons/gridLayout';

import { applyClearance } from './applyClearance';
import { estimateTextWidthEm } from './estimateTextWidthEm';
import { splitValueText } from './splitValueText';

const LINE_HEIGHT_EM = 1.1;

/** A smaller unit leaves more of the width to the digits. */
const UNIT_FONT_SIZE_EM = 0.6;

/** Sizes are in dp. */
interface ValueLayout {
  fontSize: number;
  unitFontSize: number;
  lineHeight: number;
  offsetY: number;
}

function estimateValueWidthEm(text: string): number {
  return sumBy(splitValueText(text), (part) => estimateTextWidthEm(part.text) * (part.isUnit ? UNIT_FONT_SIZE_EM : 1));
}

/** Returns the largest layout in which each of `texts` fits `maxSize` and `clearance` on one line. */
export function calculateValueLayout(texts: string[], maxSize: Size, clearance: Size | null): ValueLayout {
  const widthEm = Math.max(...texts.map(estimateValueWidthEm));
  const maxFontSize = Math.max(1, Math.floor(Math.min(maxSize.width / widthEm, maxSize.height / LINE_HEIGHT_EM)));
  const { fontSize, offsetY } = applyClearance(maxFontSize, widthEm, clearance);
  return { fontSize, unitFontSize: fontSize * UNIT_FONT_SIZE_EM, lineHeight: fontSize * LINE_HEIGHT_EM, offsetY };
}
