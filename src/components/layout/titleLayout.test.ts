import { calculateTitleLayout } from './titleLayout';

test('keeps a short title at its full size', () => {
  expect(calculateTitleLayout('Ulm', 130, 24)).toEqual({ fontSize: 24, lineHeight: 30, lineCount: 1 });
});

test('shrinks a title until it fits one line', () => {
  expect(calculateTitleLayout('Bad Reichenhall', 150, 24)).toMatchObject({ fontSize: 19, lineCount: 1 });
});

test('wraps a title that is too long at 16 sp', () => {
  expect(calculateTitleLayout('Garmisch-Partenkirchen', 130, 24)).toMatchObject({ fontSize: 16, lineCount: 2 });
});

test('does not wrap inside a word', () => {
  expect(calculateTitleLayout('Mönchengladbach', 100, 24)).toMatchObject({ fontSize: 16, lineCount: 1 });
});
