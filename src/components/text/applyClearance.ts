import type { Size } from '../../features/buttons/gridLayout';

const GLYPH_HEIGHT_EM = 0.75;

/** Rather than shrink below this size, a value moves down. */
const MIN_CLEAR_FONT_SIZE = 16;

/** Returns the font size and downward offset, in dp, at which centred text of `widthEm` fits `clearance`. */
export function applyClearance(
  maxFontSize: number,
  widthEm: number,
  clearance: Size | null,
): { fontSize: number; offsetY: number } {
  if (!clearance) {
    return { fontSize: maxFontSize, offsetY: 0 };
  }
  const clearFontSize = Math.floor(Math.max(clearance.width / widthEm, clearance.height / GLYPH_HEIGHT_EM));
  const fontSize = Math.min(maxFontSize, Math.max(clearFontSize, MIN_CLEAR_FONT_SIZE));
  return { fontSize, offsetY: fontSize > clearFontSize ? (fontSize * GLYPH_HEIGHT_EM - clearance.height) / 2 : 0 };
}
