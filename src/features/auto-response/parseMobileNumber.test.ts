import { parseMobileNumber } from './parseMobileNumber';

test.each([
  ['+49 171 3920012', 'DE', '+491713920012'],
  ['0171 3920012', 'DE', '+491713920012'],
  ['00491713920012', 'DE', '+491713920012'],
  ['+491713920012', 'US', '+491713920012'],
  ['+491713920012', null, '+491713920012'],
  ['(213) 555-0123', 'US', '+12135550123'],
])('reads "%s" on a SIM from %s as %s', async (address, countryCode, expectedNumber) => {
  expect(await parseMobileNumber(address, countryCode)).toBe(expectedNumber);
});

test.each([
  ['a name', 'DHL'],
  ['a short code', '22123'],
  ['a premium number', '0900 1234567'],
  ['a foreign premium number', '+1 900 555 0123'],
  ['a landline', '030 23125000'],
  ['a name that contains a mobile number', 'Info01713920012'],
  ['an email address', '01713920012@example.com'],
  ['an empty address', ''],
])('rejects %s', async (_description, address) => {
  expect(await parseMobileNumber(address, 'DE')).toBeNull();
});

test.each([null, 'ZZ'])('rejects a national number if the country is %s', async (countryCode) => {
  expect(await parseMobileNumber('0171 3920012', countryCode)).toBeNull();
});
