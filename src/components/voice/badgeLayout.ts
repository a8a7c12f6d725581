import { clamp } from 'es-toolkit/math';

import type { Size } from '../../features/buttons/gridLayout';

const DIAMETER_RANGE = { min: 24, max: 36 };
const INSET_RANGE = { min: 2, max: 8 };

/** In dp, between the badge and a value. */
const VALUE_GAP = 2;

/** Of the tile's shorter side. */
const DIAMETER_RATIO = 0.26;

/** In dp. `inset` is the distance from the tile's top and left edges. */
export function calculateBadgeLayout({ width, height }: Size): { diameter: number; inset: number } {
  const diameter = clamp(Math.floor(Math.min(width, height) * DIAMETER_RATIO), DIAMETER_RANGE.min, DIAMETER_RANGE.max);
  const fraction = (diameter - DIAMETER_RANGE.min) / (DIAMETER_RANGE.max - DIAMETER_RANGE.min);
  return { diameter, inset: INSET_RANGE.min + fraction * (INSET_RANGE.max - INSET_RANGE.min) };
}

/** A centred value does not overlap the badge if it fits either the returned width or the returned height. */
export function calculateBadgeClearance(tileSize: Size, valueCenterY: number): Size {
  const { diameter, inset } = calculateBadgeLayout(tileSize);
  const cornerSize = inset + diameter + VALUE_GAP;
  return { width: tileSize.width - 2 * cornerSize, height: 2 * (valueCenterY - cornerSize) };
}
