import { SAMPLE_PHOTO_BASE64 } from '../../dev/fakes/createFakeImageStore';

import { decodeImageBase64 } from './decodeImageBase64';

const PNG_WIDTH_OFFSET = 16;

function createPngBase64(widthPx: number) {
  const bytes = Buffer.from(SAMPLE_PHOTO_BASE64, 'base64');
  bytes.writeUInt32BE(widthPx, PNG_WIDTH_OFFSET);
  return bytes.toString('base64');
}

test('returns the bytes of an image that is 4,096 px wide', () => {
  const base64 = createPngBase64(4096);

  expect(Buffer.from(decodeImageBase64(base64)).toString('base64')).toBe(base64);
});

test.each([
  ['an empty string', ''],
  ['malformed base64', '%%%'],
  ['a text file', btoa('not an image')],
  ['a truncated header', SAMPLE_PHOTO_BASE64.slice(0, 20)],
  ['a width of 4,097 px', createPngBase64(4097)],
])('refuses %s', (_description, base64) => {
  expect(decodeImageBase64(base64)).toBeNull();
});
