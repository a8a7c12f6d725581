import { findContrastWarning } from './contrast';
import { COLOR_ELEMENTS, DEFAULT_COLORS, THEME_NAMES } from './ThemeColors';

test.each(THEME_NAMES)('the default %s colours cause no warning', (themeName) => {
  expect(COLOR_ELEMENTS.filter((element) => findContrastWarning(DEFAULT_COLORS[themeName], element))).toEqual([]);
});

test('warns about a label at 4.47:1 on its button', () => {
  const warning = findContrastWarning({ ...DEFAULT_COLORS.day, label: '#777777' }, 'button');

  expect(warning).toEqual({ otherElement: 'label', contrastRatio: 4.47, isAdjusted: false });
});

test('accepts a label at 4.54:1 on its button', () => {
  expect(findContrastWarning({ ...DEFAULT_COLORS.day, label: '#767676' }, 'button')).toBeUndefined();
});

test('does not warn about an element outside the failing pair', () => {
  expect(findContrastWarning({ ...DEFAULT_COLORS.day, topBar: '#000000' }, 'button')).toBeUndefined();
});
