import { findDropSlotIndex, getEdgeDirection } from './dragGeometry';

const SLOT_FRAMES = [
  { left: 8, top: 8, width: 168, height: 100 },
  { left: 184, top: 8, width: 168, height: 100 },
];

test.each([
  ['on the second tile', 200, 50, 1],
  ['in the gap between two tiles', 180, 50, 0],
  ['at the edge of the screen', 360, 50, 1],
  ['above the grid', 200, -1, null],
  ['below the grid', 200, 117, null],
])('finds the drop slot for a finger %s', (_description, translationX, translationY, expectedSlotIndex) => {
  expect(findDropSlotIndex({ startX: 0, startY: 0, translationX, translationY }, SLOT_FRAMES)).toBe(expectedSlotIndex);
});

test.each([
  [2, 0],
  [8, 1],
])(
  'a drag that starts in the edge zone and moves %i dp has the edge direction %i',
  (translationX, expectedDirection) => {
    expect(getEdgeDirection({ startX: 340, startY: 50, translationX, translationY: 0 }, 360)).toBe(expectedDirection);
  },
);
