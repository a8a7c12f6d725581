import { estimateTextWidthEm } from '../text/estimateTextWidthEm';
import { needsSecondLine } from '../text/needsSecondLine';

const MIN_FONT_SIZE = 16;
const LINE_HEIGHT_EM = 1.25;

/** Sizes are in dp. */
interface TitleLayout {
  fontSize: number;
  lineHeight: number;
  lineCount: number;
}

/** Returns the largest font size at which `text` fits `width` on one line. It wraps only at `MIN_FONT_SIZE`. */
export function calculateTitleLayout(text: string, width: number, maxFontSize: number): TitleLayout {
  const fittingFontSize = Math.floor(width / estimateTextWidthEm(text));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(fittingFontSize, maxFontSize));
  return {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_EM,
    lineCount: needsSecondLine(text, width / fontSize) ? 2 : 1,
  };
}
