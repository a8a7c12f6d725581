import { startInBackground } from '../../support/dockMode';

async function failSmsReplyInBackground() {
  const { platform, services } = await startInBackground({
    settings: { smsReply: true },
    permissions: { sms: 'granted' },
  });
  services.dockMode.startDockMode();
  jest.spyOn(platform.smsMessenger, 'sendMessage').mockRejectedValue(new Error('sendMessage failed'));
  platform.smsMessenger.receiveMessage('+49 171 3920012');
  await jest.advanceTimersByTimeAsync(60_000);
  return { platform, getNoticeCode: () => services.notices.store.getState().notice?.code };
}

test('a notice raised behind another app is shown on return', async () => {
  const { platform, getNoticeCode } = await failSmsReplyInBackground();

  platform.appLifecycle.resumeApp();
  await jest.advanceTimersByTimeAsync(3_999);

  expect(getNoticeCode()).toBe('smsReplyFailed');
});

test('a notice raised behind another app expires 4 s after the return', async () => {
  const { platform, getNoticeCode } = await failSmsReplyInBackground();

  platform.appLifecycle.resumeApp();
  await jest.advanceTimersByTimeAsync(4_000);

  expect(getNoticeCode()).toBeUndefined();
});
