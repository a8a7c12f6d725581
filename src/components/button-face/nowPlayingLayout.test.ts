import { calculateNowPlayingLayout } from './nowPlayingLayout';

test.each([
  { width: 300, height: 350, expected: { fontSize: 28, lineCount: 3 } },
  { width: 144, height: 82, expected: { fontSize: 19, lineCount: 3 } },
  { width: 164, height: 45, expected: { fontSize: 18, lineCount: 2 } },
  { width: 100, height: 32, expected: { fontSize: 16, lineCount: 1 } },
])('fits $expected into $width × $height dp', ({ expected, ...maxSize }) => {
  expect(calculateNowPlayingLayout(maxSize)).toMatchObject(expected);
});
