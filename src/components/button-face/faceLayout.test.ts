import { calculateFaceLayout } from './faceLayout';

function createTileSizes(width: number, height: number) {
  return { tileSize: { width, height }, smallestTileSize: { width, height } };
}

const INPUT = { ...createTileSizes(168, 150), label: 'Maps', buttonsPerPage: 8, imageScale: 3, fontScale: 1 };

test('uses 24 sp labels with 8 buttons', () => {
  expect(calculateFaceLayout(INPUT).labelFontSize).toBe(24);
});

test('never goes below 16 sp, even on the smallest tile with a small system font', () => {
  const input = { ...INPUT, ...createTileSizes(76, 76), buttonsPerPage: 16, fontScale: 0.85 };

  expect(calculateFaceLayout(input).labelFontSize).toBe(16);
});

test('enlarges the label on a tablet’s tile', () => {
  expect(calculateFaceLayout({ ...INPUT, ...createTileSizes(310, 327) }).labelFontSize).toBe(34);
});

test('gives a wider tile the label size of the page’s smallest tile', () => {
  const input = { ...INPUT, smallestTileSize: { width: 109, height: 150 }, buttonsPerPage: 11 };

  expect(calculateFaceLayout(input).labelFontSize).toBe(16);
});

test.each([
  { imageScale: 1, expectedSize: 28 },
  { imageScale: 2, expectedSize: 34 },
  { imageScale: 3, expectedSize: 40 },
  { imageScale: 4, expectedSize: 45 },
  { imageScale: 5, expectedSize: 51 },
])('gives image size $imageScale $expectedSize dp on a low landscape tile', ({ imageScale, expectedSize }) => {
  expect(calculateFaceLayout({ ...INPUT, ...createTileSizes(178, 95), imageScale }).imageSize).toBe(expectedSize);
});

test('keeps the label close to the value on a tall tile', () => {
  expect(calculateFaceLayout({ ...INPUT, ...createTileSizes(312, 660) }).contentHeight).toBe(210);
});

test('enlarges the label with the system font', () => {
  expect(calculateFaceLayout({ ...INPUT, fontScale: 1.25 }).labelFontSize).toBe(30);
});

test('leaves the value its size at the largest system font', () => {
  expect(calculateFaceLayout({ ...INPUT, fontScale: 2 }).maxValueSize).toEqual(calculateFaceLayout(INPUT).maxValueSize);
});

test.each([
  { label: '', expectedLineCount: 0 },
  { label: 'Call home', expectedLineCount: 1 },
  { label: 'Charging Station Finder', expectedLineCount: 2 },
  { label: 'Verkehrsnachrichten Süd', expectedLineCount: 1 },
])('gives "$label" $expectedLineCount lines', ({ label, expectedLineCount }) => {
  expect(calculateFaceLayout({ ...INPUT, label }).labelLineCount).toBe(expectedLineCount);
});

test.each([
  { tileWidth: 70, expectedMargin: 2 },
  { tileWidth: 109, expectedMargin: 6 },
])('gives the label a $expectedMargin dp margin on a tile $tileWidth dp wide', ({ tileWidth, expectedMargin }) => {
  const input = { ...INPUT, ...createTileSizes(tileWidth, 102), buttonsPerPage: 16 };

  expect(calculateFaceLayout(input).labelMargin).toBe(expectedMargin);
});

test('fits the largest image and a value above the label of the smallest tile', () => {
  const input = { ...INPUT, ...createTileSizes(76, 76), buttonsPerPage: 16, imageScale: 5, isStacked: true };

  expect(calculateFaceLayout(input)).toMatchObject({ imageSize: 21, maxValueSize: { height: 20 }, contentHeight: 41 });
});
