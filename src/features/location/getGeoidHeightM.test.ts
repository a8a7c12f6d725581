import { getGeoidHeightM } from './getGeoidHeightM';

test.each([
  { name: 'Los Angeles', latitude: 34.05, longitude: -118.24, expectedM: -35 },
  { name: 'the North Pole', latitude: 90, longitude: 0, expectedM: 14 },
  { name: 'the South Pole', latitude: -90, longitude: 0, expectedM: -30 },
])('is $expectedM m at $name', ({ latitude, longitude, expectedM }) => {
  expect(getGeoidHeightM(latitude, longitude)).toBeCloseTo(expectedM, 0);
});

test('is continuous across the antimeridian', () => {
  expect(getGeoidHeightM(-16.8, 180)).toBeCloseTo(getGeoidHeightM(-16.8, -179.999), 1);
});
