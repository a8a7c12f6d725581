import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

/** In dp, between tiles and around the grid. */
export const GRID_GAP = 8;

/** The smallest touch target that Design for Driving allows, in dp. */
const MIN_TILE_SIZE = 76;

/** Width divided by height. Labels run horizontally, so a tile is best slightly wider than tall. */
const PREFERRED_ASPECT_RATIO = 1.15;

/** In dp. */
export interface Size {
  width: number;
  height: number;
}

/** In dp, relative to the grid's top left corner. */
export interface Frame extends Size {
  left: number;
  top: number;
}

function getTileLength(gridLength: number, tileCount: number): number {
  return (gridLength - GRID_GAP * (tileCount + 1)) / tileCount;
}

/** Scores the smallest tile that `rowCount` yields. The score is negative for a tile below `MIN_TILE_SIZE`. */
function scoreRowCount(rowCount: number, slotCount: number, gridSize: Size): number {
  const width = getTileLength(gridSize.width, Math.ceil(slotCount / rowCount));
  const height = getTileLength(gridSize.height, rowCount);
  const shortSide = Math.min(width, height);
  return shortSide < MIN_TILE_SIZE ? shortSide - MIN_TILE_SIZE : Math.min(width / PREFERRED_ASPECT_RATIO, height);
}

/**
 * Returns the frame of each slot in reading order. The tiles always fill `gridSize`: where `slotCount` does not divide
 * evenly, the lower rows hold one tile fewer, and wider ones.
 */
export function calculateSlotFrames(slotCount: number, gridSize: Size): Frame[] {
  const rowCount = maxBy(range(1, slotCount + 1), (count) => scoreRowCount(count, slotCount, gridSize)) ?? 1;
  const height = getTileLength(gridSize.height, rowCount);

  return range(rowCount).flatMap((rowIndex) => {
    const columnCount = Math.floor(slotCount / rowCount) + (rowIndex < slotCount % rowCount ? 1 : 0);
    const width = getTileLength(gridSize.width, columnCount);
    return range(columnCount).map((columnIndex) => ({
      left: GRID_GAP + columnIndex * (width + GRID_GAP),
      top: GRID_GAP + rowIndex * (height + GRID_GAP),
      width,
      height,
    }));
  });
}
