import { formatAltitude, formatDirection, formatSpeed } from './gpsFormats';

describe('formatSpeed', () => {
  test.each([
    { speedMps: 13.89, unit: 'kmh', expected: '50' },
    { speedMps: 13.89, unit: 'mph', expected: '31' },
    { speedMps: 27.65, unit: 'kmh', expected: '100' },
  ])('rounds $speedMps m/s to $expected $unit', ({ speedMps, unit, expected }) => {
    expect(formatSpeed(speedMps, unit)).toBe(expected);
  });

  test.each([
    { speedKmh: 0.99, expected: '0' },
    { speedKmh: 1, expected: '1' },
  ])('shows $expected at $speedKmh km/h', ({ speedKmh, expected }) => {
    expect(formatSpeed(speedKmh / 3.6, 'kmh')).toBe(expected);
  });

  test('shows "—" for an unknown speed', () => {
    expect(formatSpeed(null, 'kmh')).toBe('—');
  });
});

describe('formatAltitude', () => {
  test.each([
    { altitudeM: 340.6, unit: 'm', expected: '341 m' },
    { altitudeM: 1000, unit: 'ft', expected: '3281 ft' },
    { altitudeM: -3.6, unit: 'm', expected: '-4 m' },
    { altitudeM: -0.2, unit: 'm', expected: '0 m' },
    { altitudeM: null, unit: 'm', expected: '—' },
  ])('formats $altitudeM m as $expected', ({ altitudeM, unit, expected }) => {
    expect(formatAltitude(altitudeM, unit)).toBe(expected);
  });
});

describe('formatDirection', () => {
  const SECTOR_CENTERS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

  test.each([
    { language: 'en', expected: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] },
    { language: 'de', expected: ['N', 'NO', 'O', 'SO', 'S', 'SW', 'W', 'NW'] },
  ])('names the eight sectors in $language', ({ language, expected }) => {
    expect(SECTOR_CENTERS_DEG.map((headingDeg) => formatDirection(headingDeg, 10, language))).toEqual(expected);
  });

  test.each([
    { headingDeg: 22.4, expected: 'N' },
    { headingDeg: 22.5, expected: 'NE' },
    { headingDeg: 337.4, expected: 'NW' },
    { headingDeg: 337.5, expected: 'N' },
    { headingDeg: 360, expected: 'N' },
  ])('puts $headingDeg° in sector $expected', ({ headingDeg, expected }) => {
    expect(formatDirection(headingDeg, 10, 'en')).toBe(expected);
  });

  test.each([
    { speedKmh: 2.99, expected: '—' },
    { speedKmh: 3, expected: 'E' },
  ])('shows $expected at $speedKmh km/h', ({ speedKmh, expected }) => {
    expect(formatDirection(90, speedKmh / 3.6, 'en')).toBe(expected);
  });

  test('shows "—" for an unknown heading', () => {
    expect(formatDirection(null, 10, 'en')).toBe('—');
  });

  test('shows "—" for an unknown speed', () => {
    expect(formatDirection(90, null, 'en')).toBe('—');
  });
});
