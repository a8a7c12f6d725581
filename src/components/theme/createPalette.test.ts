import * as fc from 'fast-check';

import { getContrastRatio } from '../../features/theme/contrast';
import { COLOR_ELEMENTS, DEFAULT_COLORS, THEME_NAMES } from '../../features/theme/ThemeColors';

import { createPalettes } from './createPalette';

const PROPERTY_OPTIONS = { seed: 45, numRuns: 300 };

/** The constants make equal colours likely, and include the greys on which black and white contrast least. */
const colorArbitrary = fc.oneof(
  fc.constantFrom('#000000', '#FFFFFF', '#757575', '#767676'),
  fc.noBias(fc.integer({ min: 0, max: 0xffffff })).map((value) => `#${value.toString(16).padStart(6, '0')}`),
);
const colorsArbitrary = fc.record(Object.fromEntries(COLOR_ELEMENTS.map((element) => [element, colorArbitrary])));

function getLowestContrast(textColors: string[], fillColors: string[]) {
  return Math.min(...textColors.flatMap((text) => fillColors.map((fill) => getContrastRatio(text, fill))));
}

describe.each([
  ['setup', 'button'],
  ['topBar', 'topBar'],
  ['background', 'background'],
] as const)('on the %s surface, with any colours', (surfaceName, element) => {
  test('every text colour has 4.5:1 on every fill', () => {
    fc.assert(
      fc.property(colorsArbitrary, (colors) => {
        const { label, secondaryText, accent, errorText, background, button } = createPalettes(colors)[surfaceName];

        const ratio = getLowestContrast(
          [label, secondaryText, accent, errorText],
          [colors[element], background, button],
        );

        expect(ratio).toBeGreaterThanOrEqual(4.5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('text on the accent and on a badge has 4.5:1', () => {
    fc.assert(
      fc.property(colorsArbitrary, (colors) => {
        const { accent, accentText, badge, badgeText } = createPalettes(colors)[surfaceName];

        expect(getContrastRatio(accentText, accent)).toBeGreaterThanOrEqual(4.5);
        expect(getContrastRatio(badgeText, badge)).toBeGreaterThanOrEqual(4.5);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each(THEME_NAMES)('every surface keeps the default %s colours', (themeName) => {
  const colors = DEFAULT_COLORS[themeName];

  expect(createPalettes(colors)).toMatchObject({ setup: colors, topBar: colors, background: colors, tile: colors });
});

test('the label of a toggle that is on has 4.5:1 with any colours', () => {
  fc.assert(
    fc.property(colorsArbitrary, (colors) => {
      const { label, button } = createPalettes(colors).activeTile;

      expect(getContrastRatio(label, button)).toBeGreaterThanOrEqual(4.5);
    }),
    PROPERTY_OPTIONS,
  );
});

test('tiles keep a dim label that the user chose', () => {
  expect(createPalettes({ ...DEFAULT_COLORS.night, label: '#800000' }).tile.label).toBe('#800000');
});

test('a dark top bar does not change the label of set-up screens', () => {
  expect(createPalettes({ ...DEFAULT_COLORS.day, topBar: '#12294D' }).setup.label).toBe('#111820');
});
