import { clamp } from 'es-toolkit/math';

import type { Size } from '../../features/buttons/gridLayout';

const MIN_FONT_SIZE = 16;
const MAX_FONT_SIZE = 28;
const LINE_HEIGHT_EM = 1.2;
const MAX_LINE_COUNT = 3;

/** The target line width: about 14 characters. */
const LINE_WIDTH_EM = 7.5;

/** Sizes are in dp. */
interface NowPlayingLayout {
  fontSize: number;
  lineHeight: number;
  /** The lines that fit for the title and the artist together. */
  lineCount: number;
}

export function calculateNowPlayingLayout({ width, height }: Size): NowPlayingLayout {
  const twoLineFontSize = height / 2 / LINE_HEIGHT_EM;
  const fontSize = clamp(Math.floor(Math.min(width / LINE_WIDTH_EM, twoLineFontSize)), MIN_FONT_SIZE, MAX_FONT_SIZE);
  const lineHeight = Math.floor(fontSize * LINE_HEIGHT_EM);
  return { fontSize, lineHeight, lineCount: clamp(Math.floor(height / lineHeight), 1, MAX_LINE_COUNT) };
}
