import { clamp } from 'es-toolkit/math';

import type { Size } from '../../features/buttons/gridLayout';
import { MAX_IMAGE_SCALE } from '../../features/settings/Settings';
import { needsSecondLine } from '../text/needsSecondLine';

/** In dp, between the tile's edge and its content. */
export const FACE_PADDING = 6;

/** In dp, between the content and the label. */
export const LABEL_GAP = 4;

/** In dp. On a tile up to `maxWidth` wide, `FACE_PADDING` would truncate default labels such as "Direction". */
const NARROW_TILE = { maxWidth: 80, labelMargin: 2 };

const MIN_LABEL_FONT_SIZE = 16;
const LARGE_LABEL_FONT_SIZE = 24;
const MAX_LABEL_FONT_SIZE = 34;
const LABEL_LINE_HEIGHT_EM = 1.2;

/** A label exceeds its minimum font size only while the tile measures at least this many em. */
const MIN_TILE_SIZE_EM = { width: 8, height: 6 };

/** Up to this many buttons a page, labels have at least `LARGE_LABEL_FONT_SIZE`. */
const MAX_LARGE_LABEL_BUTTON_COUNT = 8;

/** The share of the tile's inner height that the label may take. */
const MAX_LABEL_HEIGHT_RATIO = 0.6;

const MAX_IMAGE_SIZE = 192;

/** At an `imageScale` of 1 an image has `size` dp, but takes at most `maxRatio` of the available space. */
const SMALLEST_IMAGE = { size: 30, maxRatio: 0.55 };

/** The share of the tile's inner size that a display's value may take. */
const MAX_VALUE_RATIO = { width: 0.92, height: 0.52 };

/** A value's height as a share of the tile's inner width. It keeps the label close to the value on a tall tile. */
const MAX_VALUE_HEIGHT_TO_WIDTH_RATIO = 0.7;

/** The share of the content's height that an image above a value takes at `MAX_IMAGE_SCALE`. */
const MAX_STACKED_IMAGE_RATIO = 0.5;

interface FaceInput {
  tileSize: Size;
  /** The size of the page's narrowest tile, so that all labels of a page have one font size. */
  smallestTileSize: Size;
  label: string;
  buttonsPerPage: number;
  imageScale: number;
  /** The system font scale. */
  fontScale: number;
  /** True if the face shows both an image and, below it, a value. */
  isStacked?: boolean;
}

/** All sizes are in dp, with the system font scale already applied. */
export interface FaceLayout {
  labelFontSize: number;
  labelLineHeight: number;
  /** 0 for an empty label. */
  labelLineCount: number;
  /** Between the label and the tile's left and right edges. */
  labelMargin: number;
  imageSize: number;
  maxValueSize: Size;
  /** The height of the area above the label. */
  contentHeight: number;
}

function getBaseFontSize({ smallestTileSize: { width, height }, buttonsPerPage }: FaceInput): number {
  const minFontSize = buttonsPerPage <= MAX_LARGE_LABEL_BUTTON_COUNT ? LARGE_LABEL_FONT_SIZE : MIN_LABEL_FONT_SIZE;
  const fontSize = Math.min(width / MIN_TILE_SIZE_EM.width, height / MIN_TILE_SIZE_EM.height);
  return clamp(Math.floor(fontSize), minFontSize, MAX_LABEL_FONT_SIZE);
}

/** The sizes are evenly spaced, and the one at `MAX_IMAGE_SCALE` is `maxSize`. */
function getImageSize(imageScale: number, maxSize: number): number {
  const minSize = Math.min(SMALLEST_IMAGE.size, maxSize * SMALLEST_IMAGE.maxRatio);
  return minSize + ((maxSize - minSize) * (imageScale - 1)) / (MAX_IMAGE_SCALE - 1);
}

export function calculateFaceLayout(input: FaceInput): FaceLayout {
  const { tileSize, label, imageScale, fontScale, isStacked } = input;
  const innerWidth = tileSize.width - 2 * FACE_PADDING;
  const innerHeight = tileSize.height - 2 * FACE_PADDING - LABEL_GAP;
  const maxLabelHeight = innerHeight * MAX_LABEL_HEIGHT_RATIO;

  // A larger system font enlarges the label only while a line takes at most half of the label's space.
  const baseFontSize = getBaseFontSize(input);
  const maxScaledFontSize = maxLabelHeight / 2 / LABEL_LINE_HEIGHT_EM;
  const labelFontSize = Math.max(baseFontSize, Math.min(baseFontSize * fontScale, maxScaledFontSize));
  const labelLineHeight = Math.floor(labelFontSize * LABEL_LINE_HEIGHT_EM);

  const labelMargin = tileSize.width <= NARROW_TILE.maxWidth ? NARROW_TILE.labelMargin : FACE_PADDING;
  const labelWidth = tileSize.width - 2 * labelMargin;
  const isWrapped = 2 * labelLineHeight <= maxLabelHeight && needsSecondLine(label, labelWidth / labelFontSize);
  const textLineCount = isWrapped ? 2 : 1;
  const labelLineCount = label === '' ? 0 : textLineCount;

  const maxContentHeight = Math.max(0, innerHeight - labelLineCount * labelLineHeight);
  // Based on a one-line label, so that neighbouring images have the same size.
  const fullImageSize = clamp(Math.min(innerWidth, innerHeight - labelLineHeight), 0, MAX_IMAGE_SIZE);
  const imageSize = Math.round(
    isStacked
      ? getImageSize(imageScale, Math.min(fullImageSize, maxContentHeight)) * MAX_STACKED_IMAGE_RATIO
      : Math.min(getImageSize(imageScale, fullImageSize), maxContentHeight),
  );
  const valueTop = isStacked ? imageSize : 0;
  const valueHeight = Math.min(
    maxContentHeight - valueTop,
    innerHeight * MAX_VALUE_RATIO.height,
    innerWidth * MAX_VALUE_HEIGHT_TO_WIDTH_RATIO,
  );

  return {
    labelFontSize,
    labelLineHeight,
    labelLineCount,
    labelMargin,
    imageSize,
    maxValueSize: { width: innerWidth * MAX_VALUE_RATIO.width, height: valueHeight },
    // A value and an image get the same height, so that the labels of one row share a baseline.
    contentHeight: Math.max(imageSize, valueTop + valueHeight),
  };
}
