import { sumBy } from 'es-toolkit/math';

/** Upper bounds of glyph widths in Roboto Medium and Bold, in em. The first matching pattern applies. */
const GLYPH_WIDTHS: readonly { pattern: RegExp; widthEm: number }[] = [
  { pattern: /[ .,:;'!|Iijl]/, widthEm: 0.29 },
  { pattern: /[-/()frt]/, widthEm: 0.38 },
  { pattern: /[MWmw—]/, widthEm: 0.89 },
  { pattern: /\d/, widthEm: 0.58 },
  { pattern: /[a-zß-ÿ]/, widthEm: 0.56 },
  { pattern: /[A-ZÀ-Þ]/, widthEm: 0.7 },
];

const UNKNOWN_GLYPH_WIDTH_EM = 1;

/** Estimates without measuring, so that text has its final size in the first frame. */
export function estimateTextWidthEm(text: string): number {
  return sumBy(
    Array.from(text),
    (character) => GLYPH_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? UNKNOWN_GLYPH_WIDTH_EM,
  );
}
