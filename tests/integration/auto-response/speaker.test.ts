import { receiveCall, startDockedServices } from './startDockedServices';

async function startAnsweredCall(audioState = {}) {
  const { platform, services } = await startDockedServices();
  platform.audioOutput.store.setState(audioState);
  await receiveCall(platform, 5_000);
  return { platform, services };
}

async function isSpeakerOn(platform) {
  await jest.advanceTimersByTimeAsync(0);
  return platform.audioOutput.store.getState().isSpeakerOn;
}

test('switches the speaker on if no headset is connected', async () => {
  const { platform } = await startAnsweredCall({ isHeadsetConnected: false });

  expect(await isSpeakerOn(platform)).toBe(true);
});

test('leaves the speaker off if a headset is connected', async () => {
  const { platform } = await startAnsweredCall({ isHeadsetConnected: true });

  expect(await isSpeakerOn(platform)).toBe(false);
});

test('leaves the speaker off for a call that the user answers manually', async () => {
  const { platform } = await startDockedServices();
  await receiveCall(platform, 3_000);

  platform.telephony.startCall();

  expect(await isSpeakerOn(platform)).toBe(false);
});

test('switches the speaker off when the call ends', async () => {
  const { platform } = await startAnsweredCall();

  platform.telephony.endCall();

  expect(await isSpeakerOn(platform)).toBe(false);
});

test('keeps the speaker on after the call if the user had switched it on', async () => {
  const { platform } = await startAnsweredCall({ isSpeakerOn: true });

  platform.telephony.endCall();

  expect(await isSpeakerOn(platform)).toBe(true);
});

test('keeps the speaker on if dock mode ends during the call', async () => {
  const { platform, services } = await startAnsweredCall();

  services.dockMode.endDockMode('exit');

  expect(await isSpeakerOn(platform)).toBe(true);
});

test('switches the speaker off after a call that outlasted dock mode', async () => {
  const { platform, services } = await startAnsweredCall();
  services.dockMode.endDockMode('exit');

  platform.telephony.endCall();

  expect(await isSpeakerOn(platform)).toBe(false);
});
