import { calculateCountdownFont } from './calculateCountdownFont';

test('uses 32 sp for a title that can wrap between its words', () => {
  expect(calculateCountdownFont('Calling the office front desk', 272)).toEqual({ fontSize: 32, lineHeight: 40 });
});

test('shrinks the font until the longest word fits a line', () => {
  expect(calculateCountdownFont('Calling Verkehrsnachrichten Süd', 272).fontSize).toBe(27);
});

test('never goes below 24 sp', () => {
  expect(calculateCountdownFont('Calling Verkehrsnachrichten Süd', 200).fontSize).toBe(24);
});
