import { startTestServices } from '../../support/startTestServices';

import { receiveSms, startDockedServices } from './startDockedServices';

test.each([
  [{ language: 'en' }, 'I am driving and will get back to you later. This is an automatic reply.'],
  [{ language: 'de' }, 'Ich fahre gerade und melde mich später. Dies ist eine automatische Antwort.'],
  [{ language: 'de', smsReplyText: 'On the road 🚗' }, 'On the road 🚗'],
  [{ smsReplyText: ' \n' }, 'I am driving and will get back to you later. This is an automatic reply.'],
])('with the settings %j replies "%s"', async (settings, expectedText) => {
  const { platform } = await startDockedServices({ settings });

  await receiveSms(platform);

  expect(platform.smsMessenger.getSentMessages()).toMatchObject([{ text: expectedText }]);
});

test('replies on the SIM that received the message', async () => {
  const { platform } = await startDockedServices();

  await receiveSms(platform, '+49 171 3920012', 2);

  expect(platform.smsMessenger.getSentMessages()).toMatchObject([{ phoneNumber: '+491713920012', subscriptionId: 2 }]);
});

test('reads a national number as one of the country of the receiving SIM', async () => {
  const { platform } = await startDockedServices();

  await receiveSms(platform, '0664 123456', 2);

  expect(platform.smsMessenger.getSentMessages()).toMatchObject([{ phoneNumber: '+43664123456' }]);
});

test('replies in the grace period of dock mode', async () => {
  const { platform } = await startDockedServices();
  platform.dockWatcher.setPowerConnected(false);

  await receiveSms(platform);

  expect(platform.smsMessenger.getSentMessages()).toHaveLength(1);
});

test('shows a notice if Android refuses to send', async () => {
  const { platform, services } = await startDockedServices();
  jest.spyOn(platform.smsMessenger, 'sendMessage').mockRejectedValue(new Error('SecurityException'));

  await receiveSms(platform);

  expect(services.notices.store.getState().notice).toEqual({ code: 'smsReplyFailed' });
});

describe('sends no reply', () => {
  test.each(['DHL', '22123', '0900 1234567'])('to "%s"', async (senderAddress) => {
    const { platform } = await startDockedServices();

    await receiveSms(platform, senderAddress);

    expect(platform.smsMessenger.getSentMessages()).toEqual([]);
  });

  test('with the default settings', async () => {
    const { platform, services } = await startTestServices({ permissions: { sms: 'granted' } });
    services.dockMode.startDockMode();

    await receiveSms(platform);

    expect(platform.smsMessenger.getSentMessages()).toEqual([]);
  });

  test('without the permission', async () => {
    const { platform } = await startDockedServices({ permissions: { sms: 'denied' } });

    await receiveSms(platform);

    expect(platform.smsMessenger.getSentMessages()).toEqual([]);
  });

  test('after dock mode has ended', async () => {
    const { platform } = await startDockedServices();
    platform.dockWatcher.setPowerConnected(false);
    await jest.advanceTimersByTimeAsync(15_000);

    await receiveSms(platform);

    expect(platform.smsMessenger.getSentMessages()).toEqual([]);
  });

  test('if dock mode ends while the reply is being prepared', async () => {
    const { platform } = await startDockedServices();
    platform.smsMessenger.receiveMessage('+49 171 3920012');

    platform.dockWatcher.pressStop();
    await jest.advanceTimersByTimeAsync(0);

    expect(platform.smsMessenger.getSentMessages()).toEqual([]);
  });
});
