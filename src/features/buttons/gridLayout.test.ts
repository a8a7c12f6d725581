import { range } from 'es-toolkit/math';

import { AD_STRIP_HEIGHT } from '../../components/layout/useGridSize';

import { calculateSlotFrames } from './gridLayout';

// A 360 × 800 dp phone without its system bars, the top bar and the ad strip.
const PORTRAIT_GRID = { width: 360, height: 672 - AD_STRIP_HEIGHT };
const LANDSCAPE_GRID = { width: 728, height: 256 - AD_STRIP_HEIGHT };

const CASES = [PORTRAIT_GRID, LANDSCAPE_GRID].flatMap((gridSize) =>
  range(1, 17).map((slotCount) => ({ slotCount, gridSize })),
);

test.each(CASES)(
  'keeps $slotCount tiles at 76 dp or more in a grid $gridSize.width dp wide',
  ({ slotCount, gridSize }) => {
    const sideLengths = calculateSlotFrames(slotCount, gridSize).flatMap(({ width, height }) => [width, height]);

    expect(Math.min(...sideLengths)).toBeGreaterThanOrEqual(76);
  },
);

test.each(CASES)('ends tile $slotCount in the corner of a grid $gridSize.width dp wide', ({ slotCount, gridSize }) => {
  const { left, top, width, height } = calculateSlotFrames(slotCount, gridSize)[slotCount - 1];

  expect([left + width, top + height]).toEqual([
    expect.closeTo(gridSize.width - 8),
    expect.closeTo(gridSize.height - 8),
  ]);
});

test.each([
  { gridSize: PORTRAIT_GRID, expectedColumnCount: 2 },
  { gridSize: LANDSCAPE_GRID, expectedColumnCount: 4 },
])(
  'arranges 8 tiles in $expectedColumnCount columns in a grid $gridSize.width dp wide',
  ({ gridSize, expectedColumnCount }) => {
    const firstRow = calculateSlotFrames(8, gridSize).filter(({ top }) => top === 8);

    expect(firstRow).toHaveLength(expectedColumnCount);
  },
);
