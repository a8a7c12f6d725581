import { calculateBadgeClearance, calculateBadgeLayout } from './badgeLayout';

test.each([
  [{ width: 784, height: 288 }, 36, 8],
  [{ width: 190, height: 140 }, 36, 8],
  [{ width: 109, height: 114 }, 28, 4],
  [{ width: 124, height: 76 }, 24, 2],
])('a tile of %j has a badge of %i dp at an inset of %i dp', (tileSize, diameter, inset) => {
  expect(calculateBadgeLayout(tileSize)).toEqual({ diameter, inset });
});

test('leaves a centred value the space beside the badge or the space below it', () => {
  expect(calculateBadgeClearance({ width: 190, height: 140 }, 54)).toEqual({ width: 98, height: 16 });
});
