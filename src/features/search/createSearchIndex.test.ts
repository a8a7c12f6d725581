import { createSearchIndex } from './createSearchIndex';

const NAMES = ['Offline Maps', 'Météo', 'maps.me', 'Hörbücher', 'Straßenkarte', 'C++ (Beta)'];

function findNames(query) {
  return createSearchIndex(NAMES.map((name) => ({ name })))
    .findItems(query)
    .map(({ name }) => name);
}

test('lists all items alphabetically for an empty query', () => {
  expect(findNames(' ')).toEqual(['C++ (Beta)', 'Hörbücher', 'maps.me', 'Météo', 'Offline Maps', 'Straßenkarte']);
});

test.each([
  { query: 'METEO', expected: 'Météo' },
  { query: 'horbu', expected: 'Hörbücher' },
  { query: 'Ho\u0308r', expected: 'Hörbücher' },
  { query: 'strasse', expected: 'Straßenkarte' },
  { query: 'maps off', expected: 'Offline Maps' },
  { query: '++ (', expected: 'C++ (Beta)' },
])('finds $expected with "$query"', ({ query, expected }) => {
  expect(findNames(query)).toEqual([expected]);
});

test('ranks names that start with the query first', () => {
  expect(findNames('me')).toEqual(['Météo', 'maps.me']);
});
