import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createAndroidKeepAwake } from './createAndroidKeepAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

/** Models ExpoKeepAwakeManager, which changes the window flag only when the tag is added or removed. */
function mockKeepAwakeState(state: { hasTag: boolean; hasWindowFlag: boolean }) {
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async () => {
    state.hasWindowFlag ||= !state.hasTag;
    state.hasTag = true;
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async () => {
    state.hasWindowFlag &&= !state.hasTag;
    state.hasTag = false;
  });
  return state;
}

test('sets the window flag of a new activity although the tag of the destroyed one is still held', async () => {
  const state = mockKeepAwakeState({ hasTag: true, hasWindowFlag: false });

  await createAndroidKeepAwake().setKeepAwake(true);

  expect(state.hasWindowFlag).toBe(true);
});

test('applies the later of two overlapping calls', async () => {
  const state = mockKeepAwakeState({ hasTag: false, hasWindowFlag: false });
  const keepAwake = createAndroidKeepAwake();

  await Promise.all([keepAwake.setKeepAwake(true), keepAwake.setKeepAwake(false)]);

  expect(state.hasWindowFlag).toBe(false);
});

test('resolves after the activity was destroyed', async () => {
  const error = Object.assign(new Error('The current activity is no longer available'), {
    code: 'ERR_MISSING_ACTIVITY',
  });
  jest.mocked(deactivateKeepAwake).mockRejectedValue(error);

  await expect(createAndroidKeepAwake().setKeepAwake(false)).resolves.toBeUndefined();
});

test('rejects with any other error', async () => {
  jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error('The app context has been lost'));

  await expect(createAndroidKeepAwake().setKeepAwake(false)).rejects.toThrow('The app context has been lost');
});
