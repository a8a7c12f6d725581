import { getLabelLength, limitLabel } from './buttonLabel';

const TEXT_OF_23_CHARACTERS = 'abcdefghijklmnopqrstuvw';

test.each(['🚗', '🇩🇪', '👍🏽', '👨‍👩‍👧‍👦', 'e\u0301'])('keeps %s whole as the 24th character', (character) => {
  expect(limitLabel(`${TEXT_OF_23_CHARACTERS}${character}yz`, '')).toBe(`${TEXT_OF_23_CHARACTERS}${character}`);
});

test('counts a family emoji as one character', () => {
  expect(getLabelLength('👨‍👩‍👧‍👦')).toBe(1);
});

test('ignores an insertion into a full label', () => {
  expect(limitLabel(`!${TEXT_OF_23_CHARACTERS}x`, `${TEXT_OF_23_CHARACTERS}x`)).toBe(`${TEXT_OF_23_CHARACTERS}x`);
});

test('accepts an empty label', () => {
  expect(limitLabel('', 'Maps')).toBe('');
});
