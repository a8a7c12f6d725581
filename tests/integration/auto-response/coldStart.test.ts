import { createBackgroundPlatform } from '../../support/dockMode';

import { receiveCall, receiveSms, startDockedServices } from './startDockedServices';

/** The process starts in the background because power was connected. */
async function startByTrigger() {
  const platform = await createBackgroundPlatform();
  platform.dockWatcher.setPowerConnected(true);
  await startDockedServices({ platform });
  return platform;
}

test('answers a call after a cold start by a trigger', async () => {
  const platform = await startByTrigger();

  await receiveCall(platform, 5_000);

  expect(platform.telephony.getAnswerCount()).toBe(1);
});

test('replies to an SMS after a cold start by a trigger', async () => {
  const platform = await startByTrigger();

  await receiveSms(platform);

  expect(platform.smsMessenger.getSentMessages()).toHaveLength(1);
});
