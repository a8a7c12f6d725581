import { formatDate, formatDayAndMonth, formatTime } from './clockFormats';

test.each([
  { time: '00:05', clockFormat: '24', expected: '00:05' },
  { time: '00:05', clockFormat: '12', expected: '12:05 AM' },
  { time: '11:59', clockFormat: '12', expected: '11:59 AM' },
  { time: '12:05', clockFormat: '12', expected: '12:05 PM' },
  { time: '21:47', clockFormat: '12', expected: '9:47 PM' },
  { time: '21:47', clockFormat: '24', expected: '21:47' },
])('formatTime shows $time as $expected on a $clockFormat-hour clock', ({ time, clockFormat, expected }) => {
  expect(formatTime(new Date(`2027-01-08T${time}`), clockFormat)).toBe(expected);
});

test.each([
  { dateStyle: 'us', expected: '01/08/2027' },
  { dateStyle: 'eu', expected: '08.01.2027' },
])('formatDate shows 8 January 2027 as $expected in $dateStyle style', ({ dateStyle, expected }) => {
  expect(formatDate(new Date('2027-01-08T12:00'), dateStyle)).toBe(expected);
});

test.each([
  { dateStyle: 'us', expected: '01/08' },
  { dateStyle: 'eu', expected: '08.01.' },
])('formatDayAndMonth shows 8 January as $expected in $dateStyle style', ({ dateStyle, expected }) => {
  expect(formatDayAndMonth(new Date('2027-01-08T12:00'), dateStyle)).toBe(expected);
});
