import { calculateDeviceCap } from './deviceCap';

test.each([
  { reportedGib: 1.8, maxPageCount: 8, maxButtonsPerPage: 16 },
  { reportedGib: 1.5, maxPageCount: 8, maxButtonsPerPage: 16 },
  { reportedGib: 1.4, maxPageCount: 4, maxButtonsPerPage: 8 },
  { reportedGib: 0.75, maxPageCount: 4, maxButtonsPerPage: 8 },
  { reportedGib: 0.7, maxPageCount: 2, maxButtonsPerPage: 8 },
])('allows $maxPageCount pages of $maxButtonsPerPage with $reportedGib GiB', ({ reportedGib, ...expected }) => {
  expect(calculateDeviceCap(reportedGib * 2 ** 30)).toEqual(expected);
});

test('does not cap a device whose memory is unknown', () => {
  expect(calculateDeviceCap(null)).toEqual({ maxPageCount: 8, maxButtonsPerPage: 16 });
});
