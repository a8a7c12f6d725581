import { clamp } from 'es-toolkit/math';

import { useSafeAreaSize } from '../layout/useSafeAreaSize';

/** In sp. Phones get `min`. */
const FONT_SIZE_RANGE = { min: 24, max: 40 };

/** Of the screen's shorter side. */
const FONT_SIZE_RATIO = 0.05;

const LINE_HEIGHT_EM = 1.25;

/** Captions follow the system font scale only up to this factor. */
export const CAPTION_MAX_FONT_SCALE = 1.2;

/** Returns the font of a `DisplayCaption`, in sp. It grows with the screen, as the values do. */
export function useCaptionFont(): { fontSize: number; lineHeight: number } {
  const { width, height } = useSafeAreaSize();
  const proportionalSize = Math.floor(Math.min(width, height) * FONT_SIZE_RATIO);
  const fontSize = clamp(proportionalSize, FONT_SIZE_RANGE.min, FONT_SIZE_RANGE.max);
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM };
}
