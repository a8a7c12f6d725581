import { startVoiceSession } from '../../support/startVoiceSession';

const BACKOFF_DELAYS_MS = [500, 1_000, 2_000, 4_000];

/** Fails four recognitions at once, leaving the fifth running. */
async function emitFourImmediateErrors(recognizer) {
  for (const delayMs of BACKOFF_DELAYS_MS) {
    recognizer.emitEnd('busy');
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

test('stops with the reason at the fifth immediate error in a row', async () => {
  const { recognizer, getStatus, getNoticeCode } = await startVoiceSession();
  await emitFourImmediateErrors(recognizer);
  expect(getStatus()).toBe('listening');

  recognizer.emitEnd('busy');
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe('idle');
  expect(getNoticeCode()).toBe('speechBusy');
});

test('resets the error count when it hears speech', async () => {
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

  recognizer.emitEnd('audio');
  await jest.advanceTimersByTimeAsync(0);

  expect(platform.monitor.loggedEvents).toEqual([{ name: 'voice_error', reasonCode: 'audio' }]);
});

test('shows the reason for a failure behind another app on return', async () => {
  const { platform, recognizer, getNoticeCode } = await startVoiceSession();
  platform.appLifecycle.showOtherApp('Maps');
  recognizer.emitEnd('audio');
  await jest.advanceTimersByTimeAsync(60_000);

  platform.appLifecycle.resumeApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(getNoticeCode()).toBe('microphoneUnavailable');
});
