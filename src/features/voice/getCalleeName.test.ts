import { getCalleeName } from './getCalleeName';

test.each([
  { label: null, expected: 'Office' },
  { label: '', expected: 'Office' },
  { label: 'Call office', expected: 'Office' },
  { label: 'Garage', expected: 'Garage' },
])('announces $expected for the contact Office with the label $label', ({ label, expected }) => {
  expect(getCalleeName(label, 'Office')).toBe(expected);
});
