import { Location } from 'expo-location/next';

import { createFakeScheduler } from '../../dev/fakes/createFakeScheduler';

import { createAndroidLocationSession } from './createAndroidLocationSession';

jest.mock('expo-location/next', () => ({ Location: { ensureBackgroundSessionStarted: jest.fn() } }));

const ensureStarted = jest.mocked(Location.ensureBackgroundSessionStarted);

function startSession() {
  return createAndroidLocationSession(createFakeScheduler()).startSession({ title: 'Title', body: 'Body' });
}

beforeEach(() => ensureStarted.mockReset());

test('starts the session with the notification text', async () => {
  await startSession();

  expect(ensureStarted.mock.calls).toEqual([[{ notificationTitle: 'Title', notificationBody: 'Body' }]]);
});

test('retries if the previous session is still stopping', async () => {
  ensureStarted.mockRejectedValueOnce({ code: 'ERR_BACKGROUND_SESSION_STOPPING' });

  await Promise.all([startSession(), jest.advanceTimersByTimeAsync(300)]);

  expect(ensureStarted).toHaveBeenCalledTimes(2);
});

test('rejects with any other error', async () => {
  ensureStarted.mockRejectedValueOnce({ code: 'ERR_BACKGROUND_SESSION_REQUIRES_FOREGROUND' });

  await expect(startSession()).rejects.toEqual({ code: 'ERR_BACKGROUND_SESSION_REQUIRES_FOREGROUND' });
});
