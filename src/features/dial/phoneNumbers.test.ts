import * as fc from 'fast-check';

import { canCallDirectly, isPhoneNumber } from './phoneNumbers';

test.each([
  '+49 (30) 23125-000',
  '030/23125.000',
  '(030) 23125000',
  '030 23125000,,12#',
  '\u202A+49\u00A030\u201123125000\u202C',
])('calls %j directly', (phoneNumber) => {
  expect(canCallDirectly(phoneNumber)).toBe(true);
});

test.each(['', ' ', '+', '()', 'office', '030 23125000@example.com'])('rejects %j as a phone number', (text) => {
  expect(isPhoneNumber(text)).toBe(false);
});

test('accepts a service code as a phone number', () => {
  expect(isPhoneNumber('*100#')).toBe(true);
});

test('never calls a service code directly, whatever precedes its first digit', () => {
  const prefixes = fc.stringMatching(/^[ ()+,;./a\u200E-]{0,4}[*#]$/);

  fc.assert(
    fc.property(prefixes, (prefix) => {
      expect(canCallDirectly(`${prefix}21*03023125000#`)).toBe(false);
    }),
    { seed: 1 },
  );
});
