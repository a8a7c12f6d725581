import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSeededDatabase } from '../../tests/testDatabase.ts';

import { runWithClient } from './connection.ts';
import { updatePlaceData } from './updatePlaceData.ts';

test('serves the old data while an update is in progress', async () => {
  const { client, findName } = await createSeededDatabase();

  const nameDuringUpdate = await updatePlaceData(client, async () => {
    await client.query('DELETE FROM areas');
    return findName(52.52, 13.4);
  });

  assert.equal(nameDuringUpdate, 'Berlin');
});

test('keeps the old data when the connection is lost during an update', async () => {
  const { url, findName } = await createSeededDatabase();

  const update = runWithClient(url, (client) =>
    updatePlaceData(client, () => client.query('DELETE FROM areas; SELECT pg_terminate_backend(pg_backend_pid())')),
  );

  await assert.rejects(update, { code: '57P01' });
  assert.equal(await findName(52.52, 13.4), 'Berlin');
});
