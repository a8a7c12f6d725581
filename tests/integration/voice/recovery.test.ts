import { startVoiceSession } from '../../support/startVoiceSession';

const BACKOFF_DELAYS_MS = [500, 1_000, 2_000, 4_000];

/** Fails four recognitions at once, leaving the fifth running. */
async function emitFourImmediateErrors(recognizer, errorCode = 'busy') {
  for (const delayMs of BACKOFF_DELAYS_MS) {
    recognizer.emitEnd(errorCode);
    await jest.advanceTimersByTimeAsync(delayMs);
  }
}

test('restarts after silence without reporting a phrase', async () => {
  const { services, recognizer } = await startVoiceSession();
  await jest.advanceTimersByTimeAsync(5_000);

  recognizer.emitFinal('');
  recognizer.emitEnd(null);
  await jest.advanceTimersByTimeAsync(100);

  expect(recognizer.isListening()).toBe(true);
  expect(services.voice.store.getState().lastPhrase).toBeNull();
});

describe.each([
  ['audio', 'microphoneUnavailable'],
  ['busy', 'speechBusy'],
  ['network', 'speechNetworkFailed'],
  ['unknown', 'speechFailed'],
])('with consecutive immediate %s errors', (errorCode, noticeCode) => {
  test('keeps listening after the fourth', async () => {
    const { recognizer, getStatus } = await startVoiceSession();

    await emitFourImmediateErrors(recognizer, errorCode);

    expect(getStatus()).toBe('listening');
  });

  test(`stops at the fifth with the notice ${noticeCode}`, async () => {
    const { recognizer, getStatus, getNoticeCode } = await startVoiceSession();
    await emitFourImmediateErrors(recognizer, errorCode);

    recognizer.emitEnd(errorCode);
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('idle');
    expect(getNoticeCode()).toBe(noticeCode);
  });
});

test('resets the error count on a transcript', async () => {
  const { recognizer } = await startVoiceSession();
  await emitFourImmediateErrors(recognizer);

  recognizer.emitFinal('hello');
  recognizer.emitEnd('busy');
  await jest.advanceTimersByTimeAsync(100);

  expect(recognizer.isListening()).toBe(true);
});

test('stops if the recognizer keeps throwing on start', async () => {
  const { recognizer, getStatus } = await startVoiceSession();
  jest.spyOn(recognizer, 'startRecognition').mockImplementation(() => {
    throw new Error('The native module is unavailable');
  });

  recognizer.emitEnd('unknown');
  await jest.advanceTimersByTimeAsync(7_500);

  expect(getStatus()).toBe('idle');
});

test('logs voice_error with the reason and no transcript', async () => {
  const { platform, recognizer } = await startVoiceSession();
  recognizer.emitFinal('a private remark');

  recognizer.emitEnd('permission');
  await jest.advanceTimersByTimeAsync(0);

  expect(platform.monitor.loggedEvents).toEqual([{ name: 'voice_error', reasonCode: 'permission' }]);
});

test('shows the reason for a failure behind another app on return', async () => {
  const { platform, recognizer, getNoticeCode } = await startVoiceSession();
  platform.appLifecycle.showOtherApp('Maps');
  recognizer.emitEnd('permission');
  await jest.advanceTimersByTimeAsync(60_000);

  platform.appLifecycle.resumeApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(getNoticeCode()).toBe('microphoneDenied');
});
