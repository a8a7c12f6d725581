import * as fc from 'fast-check';

import { parseHexColor } from './parseHexColor';

const SEED = 5;

function createDigitsArbitrary(digitCount: number) {
  return fc.string({
    unit: fc.constantFrom(...'0123456789abcdefABCDEF'),
    minLength: digitCount,
    maxLength: digitCount,
  });
}

test.each([
  ['#FFB347', '#FFB347'],
  ['ffb347', '#FFB347'],
  ['#f80', '#FF8800'],
  ['F80', '#FF8800'],
  [' #0b4Fc2\n', '#0B4FC2'],
])('parses %j as %s', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});

test.each(['', '#', '##FFF', 'red', '#GG0000', 'FF 000', '0xFFF', '#FFF\n#000'])('rejects %j', (text) => {
  expect(parseHexColor(text)).toBeNull();
});

test('keeps any six digits, in upper case', () => {
  fc.assert(
    fc.property(fc.constantFrom('', '#'), createDigitsArbitrary(6), (prefix, digits) => {
      expect(parseHexColor(prefix + digits)).toBe(`#${digits.toUpperCase()}`);
    }),
    { seed: SEED },
  );
});

test('doubles each of any three digits', () => {
  fc.assert(
    fc.property(createDigitsArbitrary(3), (digits) => {
      expect(parseHexColor(digits)).toBe(`#${digits.replace(/./g, '$&$&').toUpperCase()}`);
    }),
    { seed: SEED },
  );
});

test('rejects every other digit count, those with an alpha channel included', () => {
  fc.assert(
    fc.property(fc.constantFrom(1, 2, 4, 5, 7, 8, 9).chain(createDigitsArbitrary), (digits) => {
      expect(parseHexColor(`#${digits}`)).toBeNull();
    }),
    { seed: SEED },
  );
});
