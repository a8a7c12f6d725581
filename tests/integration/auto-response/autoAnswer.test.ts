import { startTestServices } from '../../support/startTestServices';

import { receiveCall, startDockedServices } from './startDockedServices';

describe('answers a call', () => {
  test.each([0, 5, 10])('after a delay of %i s', async (autoAnswerDelaySec) => {
    const { platform } = await startDockedServices({ settings: { autoAnswerDelaySec } });

    await receiveCall(platform, autoAnswerDelaySec * 1000);

    expect(platform.telephony.getAnswerCount()).toBe(1);
  });

  test('that follows an answered one', async () => {
    const { platform } = await startDockedServices();
    await receiveCall(platform, 5_000);
    platform.telephony.endCall();

    await receiveCall(platform, 5_000);

    expect(platform.telephony.getAnswerCount()).toBe(2);
  });

  test('after a VoIP call has ended', async () => {
    const { platform } = await startDockedServices();
    platform.audioModeSource.setAudioMode('inCall');
    platform.audioModeSource.setAudioMode('normal');

    await receiveCall(platform, 5_000);

    expect(platform.telephony.getAnswerCount()).toBe(1);
  });

  test('after power has returned within the grace period', async () => {
    const { platform } = await startDockedServices();
    platform.dockWatcher.setPowerConnected(false);
    platform.dockWatcher.setPowerConnected(true);

    await receiveCall(platform, 5_000);

    expect(platform.telephony.getAnswerCount()).toBe(1);
  });

  test('on time if Android reports the ringing twice', async () => {
    const { platform } = await startDockedServices();
    await receiveCall(platform, 3_000);

    await receiveCall(platform, 2_000);

    expect(platform.telephony.getAnswerCount()).toBe(1);
  });
});

describe('answers nothing', () => {
  test('with the default settings', async () => {
    const { platform, services } = await startTestServices({ permissions: { answerCalls: 'granted' } });
    services.dockMode.startDockMode();

    await receiveCall(platform, 10_000);

    expect(platform.telephony.getAnswerCount()).toBe(0);
  });

  test('before the default delay of 5 s', async () => {
    const { platform } = await startDockedServices();

    await receiveCall(platform, 4_999);

    expect(platform.telephony.getAnswerCount()).toBe(0);
  });

  test('without the permission', async () => {
    const { platform } = await startDockedServices({ permissions: { answerCalls: 'denied' } });

    await receiveCall(platform, 10_000);

    expect(platform.telephony.getAnswerCount()).toBe(0);
  });

  test.each([
    ['after Exit', ({ services }) => services.dockMode.endDockMode('exit')],
    ['in the grace period of dock mode', ({ platform }) => platform.dockWatcher.setPowerConnected(false)],
    ['during a cellular call', ({ platform }) => platform.telephony.startCall()],
    ['during a VoIP call', ({ platform }) => platform.audioModeSource.setAudioMode('inCall')],
  ])('%s', async (_description, arrangeState) => {
    const app = await startDockedServices();
    arrangeState(app);

    await receiveCall(app.platform, 10_000);

    expect(app.platform.telephony.getAnswerCount()).toBe(0);
  });

  test('during a call that began before dock mode', async () => {
    const { platform, services } = await startDockedServices({ settings: { triggerOnPower: false } });
    platform.telephony.startCall();
    services.dockMode.startDockMode();

    await receiveCall(platform, 10_000);

    expect(platform.telephony.getAnswerCount()).toBe(0);
  });

  test.each([
    ['the caller hangs up', ({ platform }) => platform.telephony.endCall()],
    ['the user answers manually', ({ platform }) => platform.telephony.startCall()],
    ['the call ends unreported', ({ platform }) => platform.telephony.store.setState({ phoneState: 'idle' })],
    ['a VoIP call starts', ({ platform }) => platform.audioModeSource.setAudioMode('inCall')],
    ['the last trigger is lost', ({ platform }) => platform.dockWatcher.setPowerConnected(false)],
    ['the user presses Stop', ({ platform }) => platform.dockWatcher.pressStop()],
    ['the setting is switched off', ({ services }) => services.settings.updateSettings({ autoAnswer: false })],
  ])('if %s during the delay', async (_description, interruptDelay) => {
    const app = await startDockedServices();
    await receiveCall(app.platform, 3_000);

    await interruptDelay(app);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.platform.telephony.getAnswerCount()).toBe(0);
  });
});

test('restarts the delay for a second caller', async () => {
  const { platform } = await startDockedServices();
  await receiveCall(platform, 3_000);
  platform.telephony.endCall();

  await receiveCall(platform, 4_999);

  expect(platform.telephony.getAnswerCount()).toBe(0);
});

test('reports an error if Android refuses to answer', async () => {
  const { platform } = await startDockedServices();
  jest.spyOn(platform.telephony, 'answerRingingCall').mockRejectedValue(new Error('SecurityException'));

  await receiveCall(platform, 5_000);

  expect(platform.monitor.capturedErrors).toEqual([new Error('SecurityException')]);
});
