import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidIntentLauncher } from './createAndroidIntentLauncher';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

const VOICE_COMMAND = 'android.intent.action.VOICE_COMMAND';
const VOICE_SEARCH = 'android.speech.action.WEB_SEARCH';

function mockHandledActions(handledActions) {
  return mockNativeModule('CarDockIntents', {
    startAction: jest.fn(async (action) => handledActions.includes(action)),
  });
}

test('starts only the voice command activity if there is one', async () => {
  const { startAction } = mockHandledActions([VOICE_COMMAND, VOICE_SEARCH]);

  await createAndroidIntentLauncher().startVoiceCommand();

  expect(startAction.mock.calls).toEqual([[VOICE_COMMAND]]);
});

test('falls back to the voice search', async () => {
  mockHandledActions([VOICE_SEARCH]);

  expect(await createAndroidIntentLauncher().startVoiceCommand()).toBe(true);
});

test('returns false if no activity handles either action', async () => {
  mockHandledActions([]);

  expect(await createAndroidIntentLauncher().startVoiceCommand()).toBe(false);
});
