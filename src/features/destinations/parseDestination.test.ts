import { parseDestination } from './parseDestination';

test.each([
  '48.137, 11.576',
  '48.137,11.576',
  '48.137 11.576',
  '48,137; 11,576',
  '48,137, 11,576',
  '(48.137°, 11.576°)',
])('reads %j as coordinates', (text) => {
  expect(parseDestination(text)).toEqual({ kind: 'coordinates', latitude: 48.137, longitude: 11.576 });
});

test.each(['-33.45, -70.67', '\u221233.45, \u221270.67'])('reads %j as southern and western coordinates', (text) => {
  expect(parseDestination(text)).toEqual({ kind: 'coordinates', latitude: -33.45, longitude: -70.67 });
});

test.each(['80331', '10, 80331 München', '48°08′14″N 11°34′32″E'])('leaves %j to the navigation app', (address) => {
  expect(parseDestination(address)).toEqual({ kind: 'address', address });
});

test('joins the lines of a pasted address', () => {
  expect(parseDestination(' Marienplatz 8\r\nMünchen ')).toEqual({ kind: 'address', address: 'Marienplatz 8 München' });
});

test.each(['', ' \n', '90.1, 0.0', '0.0, -180.1'])('rejects %j', (text) => {
  expect(parseDestination(text)).toBeNull();
});
