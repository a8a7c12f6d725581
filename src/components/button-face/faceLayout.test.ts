import { calculateFaceLayout } from './faceLayout';

const INPUT = { tileSize: { width: 168, height: 150 }, label: 'Maps', buttonsPerPage: 8, imageScale: 3, fontScale: 1 };

test('uses 24 sp labels with 8 buttons', () => {
  expect(calculateFaceLayout(INPUT).labelFontSize).toBe(24);
});

test('never goes below 16 sp, even on the smallest tile with a small system font', () => {
  const input = { ...INPUT, tileSize: { width: 76, height: 76 }, buttonsPerPage: 16, fontScale: 0.85 };

  expect(calculateFaceLayout(input).labelFontSize).toBe(16);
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

test('fits the largest image and a value above the label of the smallest tile', () => {
  const input = { ...INPUT, tileSize: { width: 76, height: 76 }, buttonsPerPage: 16, imageScale: 5, isStacked: true };

  expect(calculateFaceLayout(input)).toMatchObject({ imageSize: 21, maxValueSize: { height: 20 }, contentHeight: 41 });
});
