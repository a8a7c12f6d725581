import { startVoiceServices, startVoiceSession } from '../../support/startVoiceSession';

test.each([
  ['"fertig"', ({ recognizer }) => recognizer.emitFinal('fertig')],
  ['Exit', ({ services }) => services.buttonActions.exitApp()],
  ["the notification's stop action", ({ platform }) => platform.microphoneService.pressStop()],
  ['a fatal error', ({ recognizer }) => recognizer.emitEnd('permission')],
])('%s releases the microphone and its service', async (_cause, endSession) => {
  const session = await startVoiceSession();

  await endSession(session);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(session.recognizer.isListening()).toBe(false);
  expect(session.platform.microphoneService.getNotification()).toBeNull();
});

test('keeps listening at the start of dock mode', async () => {
  const { services, getStatus } = await startVoiceSession();

  services.dockMode.startDockMode();

  expect(getStatus()).toBe('listening');
});

test('stops at the end of dock mode', async () => {
  const { services, getStatus } = await startVoiceSession();
  services.dockMode.startDockMode();

  services.dockMode.endDockMode('manualStop');

  expect(getStatus()).toBe('idle');
});

test('releases the microphone during a call but keeps its service', async () => {
  const { platform, recognizer } = await startVoiceSession();

  platform.audioModeSource.setAudioMode('inCall');

  expect(recognizer.isListening()).toBe(false);
  expect(platform.microphoneService.getNotification()).not.toBeNull();
});

test('resumes after a call', async () => {
  const { platform, recognizer } = await startVoiceSession();
  platform.audioModeSource.setAudioMode('inCall');

  platform.audioModeSource.setAudioMode('normal');

  expect(recognizer.isListening()).toBe(true);
});

test('pauses if a call takes the microphone before the audio mode reports the call', async () => {
  const { platform, recognizer, getStatus } = await startVoiceSession();
  recognizer.emitEnd('audio');
  await jest.advanceTimersByTimeAsync(400);

  platform.audioModeSource.setAudioMode('inCall');

  expect(getStatus()).toBe('paused');
});

test('never opens the microphone when started during a call', async () => {
  const { platform, services, recognizer } = await startVoiceServices();
  platform.audioModeSource.setAudioMode('inCall');

  await services.voice.startListening();

  expect(recognizer.startedOptions).toEqual([]);
});
