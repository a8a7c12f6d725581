import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDatabaseUrl, readServerSettings } from './settings.ts';

test('uses the defaults for unset and empty variables', () => {
  assert.deepEqual(readServerSettings({ PORT: '' }), {
    host: '127.0.0.1',
    port: 3000,
    rateLimitPerMinute: 600,
    trustedProxies: [],
  });
});

for (const [value, expectedProxies] of [
  ['false', []],
  ['true', ['loopback', 'linklocal', 'uniquelocal']],
  ['192.0.2.1, 2001:db8::/64', ['192.0.2.1', '2001:db8::/64']],
]) {
  test(`reads TRUST_PROXY=${value}`, () => {
    assert.deepEqual(readServerSettings({ TRUST_PROXY: value }).trustedProxies, expectedProxies);
  });
}

for (const [name, value] of [
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['RATE_LIMIT_PER_MINUTE', '1.5'],
  ['TRUST_PROXY', 'nginx'],
  ['TRUST_PROXY', '192.0.2.0/33'],
]) {
  test(`rejects ${name}=${value}, naming both`, () => {
    assert.throws(() => readServerSettings({ [name]: value }), new RegExp(`${name} must be .* received "${value}"`));
  });
}

test('rejects a DATABASE_URL without a scheme', () => {
  assert.throws(() => readDatabaseUrl({ DATABASE_URL: 'localhost:5432' }), /DATABASE_URL is not a postgres:\/\/ URL/);
});

test('rejects a DATABASE_URL whose password is not percent-encoded', () => {
  assert.throws(() => readDatabaseUrl({ DATABASE_URL: 'postgres://user:p#ss@localhost/cardock' }), /percent-encode/);
});

test('accepts a DATABASE_URL for a socket directory', () => {
  const databaseUrl = 'postgres://user@/cardock?host=/var/run/postgresql';

  assert.equal(readDatabaseUrl({ DATABASE_URL: databaseUrl }), databaseUrl);
});
