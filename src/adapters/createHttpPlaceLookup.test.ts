import { createHttpPlaceLookup } from './createHttpPlaceLookup';

const QUERY = { latitude: 52.52, longitude: 13.4, language: 'de' };
const BERLIN_JSON = '{"name":"Berlin","countryCode":"DE"}';
const { signal } = new AbortController();

function mockResponse(body: string, init?: ResponseInit) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, init));
}

function findPlace(baseUrl = 'https://place.example.com') {
  return createHttpPlaceLookup(baseUrl).findPlace(QUERY, signal);
}

test.each(['https://example.com/api', 'https://example.com/api/'])('requests /place below %s', async (baseUrl) => {
  const fetchMock = mockResponse(BERLIN_JSON);

  await findPlace(baseUrl);

  expect(fetchMock).toHaveBeenCalledWith('https://example.com/api/place?lat=52.52&lon=13.4&lang=de', {
    signal,
    credentials: 'omit',
  });
});

test.each([
  { name: 'Berlin', countryCode: 'DE' },
  { name: null, countryCode: 'AU' },
  { name: null, countryCode: null },
])('returns the place %j', async (place) => {
  mockResponse(JSON.stringify(place));

  expect(await findPlace()).toEqual({ status: 'success', place });
});

test.each([
  ['120', 120_000],
  ['Fri, 08 Jan 2027 12:00:30 GMT', 30_000],
  ['', 60_000],
  ['soon', 60_000],
  ['99999999', 3_600_000],
])('reads the Retry-After header %j of a 429 as %i ms', async (header, retryAfterMs) => {
  jest.setSystemTime(new Date('2027-01-08T12:00:00Z'));
  mockResponse('{}', { status: 429, headers: { 'Retry-After': header } });

  expect(await findPlace()).toEqual({ status: 'rateLimited', retryAfterMs });
});

test.each([
  [503, BERLIN_JSON],
  [200, '<html>Sign in to this Wi-Fi network</html>'],
  [200, ''],
  [200, 'null'],
  [200, '{"captive":true}'],
  [200, '{"name":7,"countryCode":"DE"}'],
  [200, '{"name":"Berlin","countryCode":"Germany"}'],
])('is unavailable on status %i with the body %j', async (status, body) => {
  mockResponse(body, { status });

  expect(await findPlace()).toEqual({ status: 'unavailable' });
});

test('is unavailable if the request fails', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('fetch failed'));

  expect(await findPlace()).toEqual({ status: 'unavailable' });
});

test('is unavailable without a request if the build has no server URL', async () => {
  const fetchMock = mockResponse(BERLIN_JSON);

  expect(await findPlace('')).toEqual({ status: 'unavailable' });
  expect(fetchMock).not.toHaveBeenCalled();
});
