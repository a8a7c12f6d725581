import { startCheckedServices } from './pro';
import type { TestSetup } from './startTestServices';

/** Starts the services with the Dock in front and the microphone granted, and records each pressed button's number. */
export async function startVoiceServices(setup: TestSetup = {}) {
  const { platform, services, getNoticeCode } = await startCheckedServices({
    ...setup,
    permissions: { microphone: 'granted', ...setup.permissions },
  });
  const pressButton = jest.spyOn(services.buttonActions, 'pressButton');

  return {
    platform,
    services,
    recognizer: platform.speechRecognizer,
    getStatus: () => services.voice.store.getState().status,
    getNoticeCode,
    getPressedNumbers: () => pressButton.mock.calls.map(([button]) => button.slotIndex + 1),
  };
}

/** Like `startVoiceServices`, and starts listening. */
export async function startVoiceSession(setup: TestSetup = {}) {
  const session = await startVoiceServices(setup);
  await session.services.voice.startListening();
  return session;
}
