import { startTestServices, type TestSetup } from '../../support/startTestServices';

/** Starts the services behind another app, with both responses on and allowed, and docks the phone by power. */
export async function startDockedServices(setup: TestSetup = {}) {
  const { platform, services } = await startTestServices({
    ...setup,
    permissions: { answerCalls: 'granted', sms: 'granted', ...setup.permissions },
    settings: { triggerOnPower: true, autoAnswer: true, smsReply: true, ...setup.settings },
  });
  platform.dockWatcher.setPowerConnected(true);
  await jest.advanceTimersByTimeAsync(0);
  platform.appLifecycle.showOtherApp('Maps');
  return { platform, services };
}

/** Delivers an SMS and waits until the app has handled it. */
export async function receiveSms(platform, senderAddress = '+49 171 3920012', subscriptionId = 1) {
  platform.smsMessenger.receiveMessage(senderAddress, subscriptionId);
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts an incoming call and advances the clock by `ringDurationMs`. */
export async function receiveCall(platform, ringDurationMs: number) {
  platform.telephony.receiveCall();
  await jest.advanceTimersByTimeAsync(ringDurationMs);
}
