import { clamp } from 'es-toolkit/math';

import type { Size } from '../../features/buttons/gridLayout';
import { MAX_IMAGE_SCALE } from '../../features/settings/Settings';
import { estimateTextWidthEm } from '../text/estimateTextWidthEm';

/** In dp, between the tile's edge and its content. */
export const FACE_PADDING = 6;

/** In dp, between the content and the label. */
export const LABEL_GAP = 4;

const LARGE_LABEL_FONT_SIZE = 24;
const MIN_LABEL_FONT_SIZE = 16;
const LABEL_LINE_HEIGHT_EM = 1.2;

/** Up to this many buttons a page, labels have `LARGE_LABEL_FONT_SIZE`. */
const MAX_LARGE_LABEL_BUTTON_COUNT = 8;

/** The share of the tile's inner height that the label may take. */
const MAX_LABEL_HEIGHT_RATIO = 0.6;

const MAX_IMAGE_SIZE = 192;

/** An image fills the available space at `MAX_IMAGE_SCALE`, and shrinks by this factor with each lower step. */
const IMAGE_STEP_FACTOR = 0.76;

/** The share of the tile's inner size that a display's value may take. */
const MAX_VALUE_RATIO = { width: 0.92, height: 0.52 };

/** The share of the content's height that an image above a value takes at `MAX_IMAGE_SCALE`. */
const MAX_STACKED_IMAGE_RATIO = 0.5;

interface FaceInput {
  tileSize: Size;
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
  imageSize: number;
  maxValueSize: Size;
  /** The height of the area above the label. */
  contentHeight: number;
}

function getBaseFontSize({ tileSize, buttonsPerPage }: FaceInput): number {
  if (buttonsPerPage <= MAX_LARGE_LABEL_BUTTON_COUNT) {
    return LARGE_LABEL_FONT_SIZE;
  }
  const proportionalSize = Math.floor(Math.min(tileSize.width / 7, tileSize.height / 5));
  return clamp(proportionalSize, MIN_LABEL_FONT_SIZE, LARGE_LABEL_FONT_SIZE);
}

/** A label wraps only between words. If its first word is too wide, it ends in an ellipsis instead. */
function needsSecondLine(label: string, lineWidthEm: number): boolean {
  const [firstWord = '', ...otherWords] = label.split(/[\s/-]/);
  return (
    otherWords.length > 0 && estimateTextWidthEm(label) > lineWidthEm && estimateTextWidthEm(firstWord) <= lineWidthEm
  );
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

  const isWrapped = 2 * labelLineHeight <= maxLabelHeight && needsSecondLine(label, innerWidth / labelFontSize);
  const labelLineCount = label === '' ? 0 : 1 + Number(isWrapped);

  const maxContentHeight = Math.max(0, innerHeight - labelLineCount * labelLineHeight);
  const imageRatio = IMAGE_STEP_FACTOR ** (MAX_IMAGE_SCALE - imageScale);
  // Based on a one-line label, so that neighbouring images have the same size.
  const fullImageSize = clamp(Math.min(innerWidth, innerHeight - labelLineHeight), 0, MAX_IMAGE_SIZE);
  const imageSize = Math.round(
    isStacked
      ? Math.min(fullImageSize, maxContentHeight) * MAX_STACKED_IMAGE_RATIO * imageRatio
      : Math.min(fullImageSize * imageRatio, maxContentHeight),
  );
  const valueTop = isStacked ? imageSize : 0;
  const valueHeight = Math.min(maxContentHeight - valueTop, innerHeight * MAX_VALUE_RATIO.height);

  return {
    labelFontSize,
    labelLineHeight,
    labelLineCount,
    imageSize,
    maxValueSize: { width: innerWidth * MAX_VALUE_RATIO.width, height: valueHeight },
    // A value and an image get the same height, so that the labels of one row share a baseline.
    contentHeight: Math.max(imageSize, valueTop + valueHeight),
  };
}
