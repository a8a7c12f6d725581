import { applyClearance } from './applyClearance';

test.each([
  ['keeps the size without a clearance', null, { fontSize: 40, offsetY: 0 }],
  ['keeps the size of a value that is narrow enough', { width: 100, height: 0 }, { fontSize: 40, offsetY: 0 }],
  ['shrinks to the width if that allows more', { width: 60, height: 15 }, { fontSize: 30, offsetY: 0 }],
  ['shrinks to the height if that allows more', { width: 40, height: 24 }, { fontSize: 32, offsetY: 0 }],
  ['moves down instead of shrinking below 16 dp', { width: 20, height: -2 }, { fontSize: 16, offsetY: 7 }],
])('%s', (_behaviour, clearance, expectedLayout) => {
  expect(applyClearance(40, 2, clearance)).toEqual(expectedLayout);
});
