import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';

import { executeCommand, startServerProcess } from '../../tests/commandProcess.ts';
import { startDatabaseProxy } from '../../tests/databaseProxy.ts';
import { createEmptyDatabase, createSeededDatabase } from '../../tests/testDatabase.ts';

const database = await createSeededDatabase();

test('serves a lookup', async () => {
  const server = await startServerProcess(database.url);

  const response = await server.fetchPlace();

  assert.deepEqual(await response.json(), { name: 'Kehl', countryCode: 'DE' });
});

test('logs no request, whether valid, invalid, unknown or malformed', async () => {
  const server = await startServerProcess(database.url);
  const paths = ['/place?lat=48.5&lon=7.8&lang=de', '/place?lat=48.5', '/unknown?lat=48.5', '/%zz?lat=48.5'];

  await Promise.all(paths.map((path) => fetch(new URL(path, server.url))));

  assert.equal((await server.terminateProcess()).output, `The place server is listening on ${server.url.origin}\n`);
});

test('exits with code 0 on SIGTERM although a client never completes its request', async () => {
  const server = await startServerProcess(database.url);
  const socket = net.connect(server.url.port, server.url.hostname).on('error', () => {});
  await once(socket, 'connect');
  socket.write('GET /health HTTP/1.1\r\n');

  assert.equal((await server.terminateProcess()).exitCode, 0);
});

for (const [outage, startOutage] of [
  ['resets its connections', (proxy) => proxy.resetConnections()],
  ['does not respond', (proxy) => proxy.dropPackets()],
]) {
  test(`responds with 503 for only as long as the database ${outage}`, async () => {
    const proxy = await startDatabaseProxy(database);
    const server = await startServerProcess(proxy.url);

    startOutage(proxy);
    const responseDuringOutage = await server.fetchPlace();
    proxy.resumeForwarding();
    const responseAfterOutage = await server.fetchPlace();

    assert.deepEqual([responseDuringOutage.status, responseAfterOutage.status], [503, 200]);
  });
}

test('starts while the database is unreachable', async () => {
  const proxy = await startDatabaseProxy(database);
  proxy.resetConnections();

  const server = await startServerProcess(proxy.url);

  assert.equal((await server.fetchPlace()).status, 503);
});

test('prints a one-line error without DATABASE_URL', async () => {
  const { exitCode, output } = await executeCommand('start', { DATABASE_URL: '' });

  assert.equal(exitCode, 1);
  assert.match(output, /^DATABASE_URL is not set\. Set it.*\n$/);
});

test('prints a one-line error without the PostGIS extension', async () => {
  const { url } = await createEmptyDatabase();

  assert.deepEqual(await executeCommand('start', { DATABASE_URL: url }), {
    exitCode: 1,
    output: 'The PostGIS extension is not enabled in this database. Run: npm run migrate -w server\n',
  });
});
