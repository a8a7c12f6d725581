import { GRID_GAP, type Size } from '../../features/buttons/gridLayout';

/** The share of the screen's longer side that each pair of tiles takes. */
const LANDSCAPE_TILE_RATIO = 0.23;
const PORTRAIT_TILE_RATIO = 0.19;

interface CockpitLayout {
  isLandscape: boolean;
  tileSize: Size;
  centerSize: Size;
}

/** Puts a pair of tiles at each end of the longer side, and the main display between them. */
export function calculateCockpitLayout({ width, height }: Size): CockpitLayout {
  const innerWidth = width - 2 * GRID_GAP;
  const innerHeight = height - 2 * GRID_GAP;

  if (width > height) {
    const tileSize = { width: width * LANDSCAPE_TILE_RATIO, height: (innerHeight - GRID_GAP) / 2 };
    const centerSize = { width: innerWidth - 2 * (tileSize.width + GRID_GAP), height: innerHeight };
    return { isLandscape: true, tileSize, centerSize };
  }

  const tileSize = { width: (innerWidth - GRID_GAP) / 2, height: height * PORTRAIT_TILE_RATIO };
  const centerSize = { width: innerWidth, height: innerHeight - 2 * (tileSize.height + GRID_GAP) };
  return { isLandscape: false, tileSize, centerSize };
}
