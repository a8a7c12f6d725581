import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

import { receiveSms, startDockedServices } from './startDockedServices';

const REPLY_INTERVAL_MS = 600_000;

async function startAfterOneReply() {
  const { platform } = await startDockedServices();
  await receiveSms(platform, '+49 171 3920012');
  return platform;
}

function readSenderRecords({ sqlDriver }) {
  return sqlDriver.executeQuery({ sql: "SELECT key FROM device_values WHERE value_json LIKE '%3920012%'" });
}

test.each([
  [599_999, 1],
  [600_000, 2],
])('a second message after %i ms brings the reply count to %i', async (delayMs, expectedCount) => {
  const platform = await startAfterOneReply();
  await jest.advanceTimersByTimeAsync(delayMs);

  await receiveSms(platform, '+49 171 3920012');

  expect(platform.smsMessenger.getSentMessages()).toHaveLength(expectedCount);
});

test('counts the 10 minutes from the reply, not from the latest message', async () => {
  const platform = await startAfterOneReply();
  await jest.advanceTimersByTimeAsync(REPLY_INTERVAL_MS / 2);
  await receiveSms(platform, '+49 171 3920012');
  await jest.advanceTimersByTimeAsync(REPLY_INTERVAL_MS / 2);

  await receiveSms(platform, '+49 171 3920012');

  expect(platform.smsMessenger.getSentMessages()).toHaveLength(2);
});

test('treats the national and the international format as one sender', async () => {
  const platform = await startAfterOneReply();

  await receiveSms(platform, '0171 3920012');

  expect(platform.smsMessenger.getSentMessages()).toHaveLength(1);
});

test('limits each sender separately', async () => {
  const platform = await startAfterOneReply();

  await receiveSms(platform, '+49 171 3920013');

  expect(platform.smsMessenger.getSentMessages()).toHaveLength(2);
});

test('replies once to two messages that arrive together', async () => {
  const { platform } = await startDockedServices();

  await Promise.all([receiveSms(platform, '+49 171 3920012'), receiveSms(platform, '0171 3920012')]);

  expect(platform.smsMessenger.getSentMessages()).toHaveLength(1);
});

test('keeps the limit across a restart', async () => {
  const platform = createRestartedPlatform(await startAfterOneReply());
  await startDockedServices({ platform });

  await receiveSms(platform, '+49 171 3920012');
  await receiveSms(platform, '+49 171 3920013');

  expect(platform.smsMessenger.getSentMessages()).toMatchObject([{ phoneNumber: '+491713920013' }]);
});

test('blocks a sender for only 10 minutes after the clock was set back by a year', async () => {
  const platform = await startAfterOneReply();
  jest.setSystemTime(new Date('2026-01-08T14:05:00'));
  await receiveSms(platform, '+49 171 3920012');
  await jest.advanceTimersByTimeAsync(REPLY_INTERVAL_MS);

  await receiveSms(platform, '+49 171 3920012');

  expect(platform.smsMessenger.getSentMessages()).toHaveLength(2);
});

test('sends no reply that it cannot record', async () => {
  const { platform } = await startDockedServices();
  jest.spyOn(platform.sqlDriver, 'executeBatch').mockRejectedValue(new Error('SQLITE_FULL'));

  await receiveSms(platform);

  expect(platform.smsMessenger.getSentMessages()).toEqual([]);
});

test('keeps an unexpired sender record when dock mode ends', async () => {
  const platform = await startAfterOneReply();

  platform.dockWatcher.pressStop();
  await jest.advanceTimersByTimeAsync(0);

  expect(await readSenderRecords(platform)).toEqual([{ key: 'smsReplyTimes' }]);
});

test.each([
  ['dock mode ends', (platform) => platform.dockWatcher.pressStop()],
  ['the app is opened', (platform) => platform.appLifecycle.resumeApp()],
  ['the process starts', (platform) => startTestServices({ platform: createRestartedPlatform(platform) })],
  ['another sender gets a reply', (platform) => receiveSms(platform, '+49 171 3920013')],
])('deletes an expired sender record when %s', async (_description, triggerDeletion) => {
  const platform = await startAfterOneReply();
  await jest.advanceTimersByTimeAsync(REPLY_INTERVAL_MS);

  await triggerDeletion(platform);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readSenderRecords(platform)).toEqual([]);
});
