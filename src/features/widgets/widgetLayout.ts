import { difference, orderBy, uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { GRID_GAP, type Frame, type Size } from '../buttons/gridLayout';

/** In dp: the strip below a widget that names it and by which it is dragged. */
export const WIDGET_LABEL_HEIGHT = 32;

/** In dp: Android's smallest touch target. */
const MIN_REMAINING_WIDTH = 48;

/** The frame in which each slot's tile is drawn, or null for an empty slot that a widget covers. */
export type TileFrames = readonly (Frame | null)[];

export interface WidgetPlacement {
  slotIndex: number;
  minSize: Size;
}

/** The page as it would be with one widget spread over `frame`. */
interface Candidate {
  frame: Frame;
  tileFrames: TileFrames;
  /** The other slots that `frame` covers, wholly or partly. */
  overlappedIndexes: number[];
}

function getBoundingFrame(first: Frame, second: Frame): Frame {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: right - left, height: bottom - top };
}

function isOverlapping(first: Frame, second: Frame): boolean {
  const { width, height } = getBoundingFrame(first, second);
  return width < first.width + second.width && height < first.height + second.height;
}

/** Returns the part of `tile` beside `widget`, or null if it is narrower than `MIN_REMAINING_WIDTH`. */
function getRemainingFrame(tile: Frame, widget: Frame): Frame | null {
  if (!isOverlapping(tile, widget)) {
    return tile;
  }
  const leftPart = { ...tile, width: widget.left - GRID_GAP - tile.left };
  const rightPartLeft = widget.left + widget.width + GRID_GAP;
  const rightPart = { ...tile, left: rightPartLeft, width: tile.left + tile.width - rightPartLeft };
  return [leftPart, rightPart].find(({ width }) => width >= MIN_REMAINING_WIDTH) ?? null;
}

/** Lists the bounds of each run of `frames` that includes `index`, beginning with the runs that start at `index`. */
function listSpans(frames: readonly Frame[], index: number): Frame[] {
  const firstFrames = frames.slice(0, index + 1).reverse();
  const lastFrames = frames.slice(index);
  return firstFrames.flatMap((first) => lastFrames.map((last) => getBoundingFrame(first, last)));
}

/** Combines each span of the slot's row with each span of rows. Empty for a hidden slot. */
function listWidgetFrames(slotFrames: readonly Frame[], slotIndex: number): Frame[] {
  const slotFrame = slotFrames[slotIndex];
  if (!slotFrame) {
    return [];
  }
  const columns = slotFrames.filter(({ top }) => top === slotFrame.top);
  const rows = uniqBy(slotFrames, ({ top }) => top);
  const rowIndex = rows.findIndex(({ top }) => top === slotFrame.top);
  const columnSpans = listSpans(columns, columns.indexOf(slotFrame));
  return listSpans(rows, rowIndex).flatMap(({ top, height }) => columnSpans.map((span) => ({ ...span, top, height })));
}

function createCandidate(previousFrames: TileFrames, slotIndex: number, frame: Frame): Candidate {
  const tileFrames = previousFrames.map((tile, index) =>
    index === slotIndex ? frame : tile && getRemainingFrame(tile, frame),
  );
  const overlappedIndexes = range(tileFrames.length).filter(
    (index) => index !== slotIndex && tileFrames[index] !== previousFrames[index],
  );
  return { frame, tileFrames, overlappedIndexes };
}

/** Returns how much of `minSize`'s width and height fit into `frame`, as a sum in whole dp. */
function getFittingLength(frame: Frame, minSize: Size): number {
  return Math.round(Math.min(frame.width, minSize.width) + Math.min(frame.height, minSize.height));
}

/**
 * Spreads each of `widgets`, in order, over the fewest empty slots that bring it closest to its `minSize`. Where rows
 * differ in their column count, it may cover part of a slot. One empty slot always remains, so that the user can still
 * assign a button.
 */
export function calculateTileFrames(
  slotFrames: readonly Frame[],
  assignedSlotIndexes: readonly number[],
  widgets: readonly WidgetPlacement[],
): TileFrames {
  const emptySlotIndexes = difference(range(slotFrames.length), assignedSlotIndexes);
  let tileFrames: TileFrames = slotFrames;

  for (const { slotIndex, minSize } of widgets) {
    const candidates = listWidgetFrames(slotFrames, slotIndex)
      .map((frame) => createCandidate(tileFrames, slotIndex, frame))
      .filter((candidate) => candidate.overlappedIndexes.every((index) => emptySlotIndexes.includes(index)))
      .filter((candidate) => emptySlotIndexes.some((index) => candidate.tileFrames[index] !== null));
    const [bestCandidate] = orderBy(
      candidates,
      [({ frame }) => getFittingLength(frame, minSize), ({ overlappedIndexes }) => overlappedIndexes.length],
      ['desc', 'asc'],
    );
    tileFrames = bestCandidate?.tileFrames ?? tileFrames;
  }
  return tileFrames;
}
