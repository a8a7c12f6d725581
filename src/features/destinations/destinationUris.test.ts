import * as fc from 'fast-check';

import { buildGeoUri, buildGuidanceUri } from './destinationUris';

test('encodes brackets, which would otherwise mark a label', () => {
  expect(buildGeoUri({ kind: 'address', address: 'Frankfurt (Oder)' })).toBe('geo:0,0?q=Frankfurt%20%28Oder%29');
});

test('writes a tiny coordinate without an exponent', () => {
  const uri = buildGeoUri({ kind: 'coordinates', latitude: 51.4779, longitude: 1e-7 });

  expect(uri).toBe('geo:51.477900,0.000000?q=51.477900,0.000000');
});

test('passes coordinates to Waze as a position, not as a search', () => {
  const uri = buildGuidanceUri({ kind: 'coordinates', latitude: 48.5, longitude: -1.25 }, 'com.waze');

  expect(uri).toBe('https://waze.com/ul?ll=48.500000,-1.250000&navigate=yes');
});

test('keeps any address as the only query parameter', () => {
  const addresses = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));

  fc.assert(
    fc.property(addresses, (address) => {
      const { searchParams } = new URL(buildGeoUri({ kind: 'address', address }));

      expect([...searchParams]).toEqual([['q', address]]);
    }),
    { seed: 1 },
  );
});
