import { splitValueText } from './splitValueText';

test.each([
  ['112 km/h', '112', ' km/h'],
  ['2:05 PM', '2:05', ' PM'],
])('splits %j into %j and the unit %j', (text, expectedNumber, expectedUnit) => {
  expect(splitValueText(text)).toEqual([
    { text: expectedNumber, isUnit: false },
    { text: expectedUnit, isUnit: true },
  ]);
});

test('does not treat a compass direction as a unit', () => {
  expect(splitValueText('NW')).toEqual([{ text: 'NW', isUnit: false }]);
});
