import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createServer } from './createServer.ts';

const PLACE_URL = '/place?lat=52.52&lon=13.40&lang=de';

async function createTestServer(options = {}) {
  const logLines = [];
  const server = await createServer({
    findPlace: async () => ({ name: 'Berlin', countryCode: 'DE' }),
    rateLimitPerMinute: 600,
    trustedProxies: [],
    writeLog: (line) => logLines.push(line),
    ...options,
  });
  return { logLines, sendRequest: (url, headers) => server.inject({ url, headers }) };
}

async function failLookup() {
  throw Object.assign(new Error('"52.52" is out of range'), { code: '22003' });
}

test('responds with the name and the country code', async () => {
  const { sendRequest } = await createTestServer();

  assert.equal((await sendRequest(PLACE_URL)).body, '{"name":"Berlin","countryCode":"DE"}');
});

test('responds with 400 naming a repeated parameter', async () => {
  const { sendRequest } = await createTestServer();

  const response = await sendRequest(`${PLACE_URL}&lon=1`);

  assert.equal(response.statusCode, 400);
  assert.equal(response.json().message, 'lon must be given only once');
});

for (const url of [PLACE_URL, '/place', '/health', '/unknown', '/%zz']) {
  test(`forbids caching the response to ${url}`, async () => {
    const { sendRequest } = await createTestServer();

    assert.equal((await sendRequest(url)).headers['cache-control'], 'no-store');
  });
}

test('responds with 429 and Retry-After over the limit', async (context) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const { sendRequest } = await createTestServer({ rateLimitPerMinute: 1 });
  await sendRequest(PLACE_URL);

  const response = await sendRequest(PLACE_URL);

  assert.equal(response.statusCode, 429);
  assert.equal(response.headers['retry-after'], '60');
});

test('lets a page of another origin read Retry-After', async () => {
  const { sendRequest } = await createTestServer({ rateLimitPerMinute: 1 });
  await sendRequest(PLACE_URL);

  const { headers } = await sendRequest(PLACE_URL, { origin: 'http://localhost:8081' });

  assert.equal(headers['access-control-allow-origin'], '*');
  assert.equal(headers['access-control-expose-headers'], 'Retry-After');
});

for (const [title, trustedProxies, secondForwardedFor, expectedStatusCode] of [
  ['ignores X-Forwarded-For by default', [], '192.0.2.2', 429],
  ['limits each client behind a trusted proxy separately', ['loopback'], '192.0.2.2', 200],
  ['ignores an address that the client itself prepends', ['loopback'], '192.0.2.2, 192.0.2.1', 429],
]) {
  test(title, async () => {
    const { sendRequest } = await createTestServer({ rateLimitPerMinute: 1, trustedProxies });
    await sendRequest(PLACE_URL, { 'x-forwarded-for': '192.0.2.1' });

    const response = await sendRequest(PLACE_URL, { 'x-forwarded-for': secondForwardedFor });

    assert.equal(response.statusCode, expectedStatusCode);
  });
}

test('does not limit health checks', async () => {
  const { sendRequest } = await createTestServer({ rateLimitPerMinute: 1 });
  await sendRequest('/health');

  assert.deepEqual((await sendRequest('/health')).json(), { status: 'ok' });
});

for (const url of [PLACE_URL, '/health']) {
  test(`responds to ${url} with 503 while there is no place data`, async () => {
    const { sendRequest } = await createTestServer({ findPlace: async () => null });

    assert.equal((await sendRequest(url)).statusCode, 503);
  });
}

test('logs an outage once, without the coordinates in the error message', async () => {
  const { sendRequest, logLines } = await createTestServer({ findPlace: failLookup });

  await sendRequest(PLACE_URL);
  await sendRequest(PLACE_URL);

  assert.deepEqual(logLines, ['The database is unavailable (22003).']);
});
