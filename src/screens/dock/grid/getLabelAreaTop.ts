import { clamp } from 'es-toolkit/math';

import type { FaceLayout } from '../../../components/button-face/faceLayout';

/** The share of the tile's height that the label's touch area, and the area above it, each get at least. */
const MIN_AREA_RATIO = 0.35;

/**
 * Returns where the label's touch area starts, in dp from the tile's top. It extends to the tile's bottom. An empty
 * label has the area of a one-line label.
 */
export function getLabelAreaTop(layout: FaceLayout, tileHeight: number): number {
  const labelHeight = Math.max(1, layout.labelLineCount) * layout.labelLineHeight;
  // `ButtonFace` centres the content and the label together.
  const labelTop = (tileHeight + layout.contentHeight - labelHeight) / 2;
  return clamp(labelTop, tileHeight * MIN_AREA_RATIO, tileHeight * (1 - MIN_AREA_RATIO));
}
