import { getDistanceM } from './getDistanceM';

test.each([
  ['one point', [52.52, 13.4], [52.52, 13.4], 0],
  ['one degree of latitude', [52, 13], [53, 13], 111_195],
  ['one degree of longitude at 60° N', [60, 13], [60, 14], 55_597],
  ['one degree across the antimeridian', [0, 179.5], [0, -179.5], 111_195],
])('measures %s', (_description, start, end, expectedM) => {
  const distanceM = getDistanceM({ latitude: start[0], longitude: start[1] }, { latitude: end[0], longitude: end[1] });

  expect(Math.round(distanceM)).toBe(expectedM);
});
