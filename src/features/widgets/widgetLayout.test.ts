import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';

import { calculateSlotFrames } from '../buttons/gridLayout';

import { calculateTileFrames } from './widgetLayout';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

/** Two columns and four rows of 168 × 164 dp. */
const SLOT_FRAMES = calculateSlotFrames(8, { width: 360, height: 696 });
/** Three slots of 256 × 140 dp above two of 388 × 140 dp. */
const UNALIGNED_FRAMES = calculateSlotFrames(5, { width: 800, height: 304 });
const SMALL = { width: 110, height: 40 };
const WIDE = { width: 250, height: 40 };
const TALL = { width: 110, height: 250 };
const LARGE = { width: 250, height: 250 };

const sizeArbitrary = fc.record({ width: fc.nat(800), height: fc.nat(800) });
const pageArbitrary = fc
  .integer({ min: 1, max: 16 })
  .chain((slotCount) =>
    fc.record({
      slotCount: fc.constant(slotCount),
      gridSize: fc.record({ width: fc.integer({ min: 320, max: 900 }), height: fc.integer({ min: 190, max: 900 }) }),
      assignedIndexes: fc.shuffledSubarray(range(slotCount), { minLength: 1, maxLength: Math.min(slotCount, 6) }),
      minSizes: fc.tuple(sizeArbitrary, sizeArbitrary),
    }),
  )
  .map(({ slotCount, gridSize, assignedIndexes, minSizes }) => {
    const slotFrames = calculateSlotFrames(slotCount, gridSize);
    const widgets = assignedIndexes.slice(0, 2).map((slotIndex, index) => ({ slotIndex, minSize: minSizes[index] }));
    return { slotFrames, assignedIndexes, tileFrames: calculateTileFrames(slotFrames, assignedIndexes, widgets) };
  });

function listCoveredIndexes(tileFrames) {
  return range(tileFrames.length).filter((index) => tileFrames[index] === null);
}

function isOverlapping(first, second) {
  return (
    Math.max(first.left, second.left) < Math.min(first.left + first.width, second.left + second.width) &&
    Math.max(first.top, second.top) < Math.min(first.top + first.height, second.top + second.height)
  );
}

function assertForAnyPage(checkPage) {
  fc.assert(fc.property(pageArbitrary, checkPage), PROPERTY_OPTIONS);
}

test.each([
  ['stays in a slot that is large enough', { slotIndex: 0, minSize: SMALL }, [], []],
  ['spreads to the right', { slotIndex: 0, minSize: WIDE }, [], [1]],
  ['spreads to the left', { slotIndex: 1, minSize: WIDE }, [], [0]],
  ['spreads downwards rather than upwards', { slotIndex: 2, minSize: TALL }, [], [4]],
  ['spreads upwards if a button is below', { slotIndex: 2, minSize: TALL }, [4], [0]],
  ['spreads in both directions', { slotIndex: 0, minSize: LARGE }, [], [1, 2, 3]],
  ['spreads in one direction if the other is occupied', { slotIndex: 0, minSize: LARGE }, [2], [1]],
  ['does not spread in a direction in which it fits', { slotIndex: 0, minSize: WIDE }, [1], []],
  ['leaves the last empty slot', { slotIndex: 0, minSize: WIDE }, [2, 3, 4, 5, 6, 7], []],
  ['covers nothing while it is hidden', { slotIndex: 8, minSize: LARGE }, [], []],
])('a widget %s', (_description, widget, buttonIndexes, expectedCoveredIndexes) => {
  const tileFrames = calculateTileFrames(SLOT_FRAMES, [widget.slotIndex, ...buttonIndexes], [widget]);

  expect(listCoveredIndexes(tileFrames)).toEqual(expectedCoveredIndexes);
});

test('a spread widget includes the gap between its slots', () => {
  const [frame] = calculateTileFrames(SLOT_FRAMES, [0], [{ slotIndex: 0, minSize: WIDE }]);

  expect(frame).toEqual({ left: 8, top: 8, width: 344, height: 164 });
});

test('a widget spreads into a row whose columns are not aligned with its own', () => {
  const [frame] = calculateTileFrames(UNALIGNED_FRAMES, [0], [{ slotIndex: 0, minSize: LARGE }]);

  expect(frame).toEqual({ left: 8, top: 8, width: 256, height: 288 });
});

test('a partly covered empty slot keeps its remaining width', () => {
  const tileFrames = calculateTileFrames(UNALIGNED_FRAMES, [0], [{ slotIndex: 0, minSize: LARGE }]);

  expect(tileFrames[3]).toEqual({ left: 272, top: 156, width: 124, height: 140 });
});

test('a partly covered empty slot is hidden if its remaining width is too small to press', () => {
  const slotFrames = calculateSlotFrames(13, { width: 800, height: 304 });

  const tileFrames = calculateTileFrames(slotFrames, [0, 1], [{ slotIndex: 0, minSize: TALL }]);

  expect(listCoveredIndexes(tileFrames)).toEqual([7]);
});

test('no widget moves or covers an assigned button', () => {
  assertForAnyPage(({ slotFrames, assignedIndexes, tileFrames }) => {
    const buttonIndexes = assignedIndexes.slice(2);

    expect(buttonIndexes.map((index) => tileFrames[index])).toEqual(buttonIndexes.map((index) => slotFrames[index]));
  });
});

test('every widget stays on its own slot', () => {
  assertForAnyPage(({ slotFrames, assignedIndexes, tileFrames }) => {
    expect(assignedIndexes.filter((index) => !isOverlapping(tileFrames[index], slotFrames[index]))).toEqual([]);
  });
});

test('a page with an empty slot keeps one uncovered', () => {
  assertForAnyPage(({ slotFrames, assignedIndexes, tileFrames }) => {
    const emptySlotCount = slotFrames.length - assignedIndexes.length;
    fc.pre(emptySlotCount > 0);

    expect(listCoveredIndexes(tileFrames).length).toBeLessThan(emptySlotCount);
  });
});

test('no tiles overlap', () => {
  assertForAnyPage(({ tileFrames }) => {
    const tiles = tileFrames.filter(Boolean);
    const tilePairs = tiles.flatMap((first, index) => tiles.slice(index + 1).map((second) => [first, second]));

    expect(tilePairs.filter(([first, second]) => isOverlapping(first, second))).toEqual([]);
  });
});

test('every slot lies under a tile', () => {
  assertForAnyPage(({ slotFrames, tileFrames }) => {
    const tiles = tileFrames.filter(Boolean);

    expect(slotFrames.filter((slot) => !tiles.some((tile) => isOverlapping(tile, slot)))).toEqual([]);
  });
});
