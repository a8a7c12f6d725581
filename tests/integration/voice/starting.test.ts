import { CALCULATOR_ACTION, createButton } from '../../support/createButton';
import { startVoiceServices, startVoiceSession } from '../../support/startVoiceSession';

test('listens under the microphone service', async () => {
  const { platform, recognizer } = await startVoiceSession();

  expect(recognizer.isListening()).toBe(true);
  expect(platform.microphoneService.getNotification()).toMatchObject({ title: 'Voice control is on' });
});

test('starts one recognition for two quick requests', async () => {
  const { services, recognizer } = await startVoiceServices();

  await Promise.all([services.voice.startListening(), services.voice.startListening()]);

  expect(recognizer.startedOptions).toHaveLength(1);
});

test('does not open the microphone if stopped while starting', async () => {
  const { services, recognizer } = await startVoiceServices();
  const pendingStart = services.voice.startListening();

  services.voice.stopListening();
  await pendingStart;

  expect(recognizer.startedOptions).toEqual([]);
});

test('requests the microphone and then notifications on first use', async () => {
  const { platform } = await startVoiceSession({ permissions: { microphone: 'denied' } });

  expect(platform.permissions.getRequestedNames()).toEqual(['microphone', 'notifications']);
});

test('listens although notifications are denied', async () => {
  const { platform, services, getStatus } = await startVoiceServices({ permissions: { microphone: 'denied' } });
  platform.permissions.setDialogAnswer('notifications', 'denied');

  await services.voice.startListening();

  expect(getStatus()).toBe('listening');
});

test('does not open the system settings for a blocked microphone on start', async () => {
  const { platform } = await startVoiceSession({ permissions: { microphone: 'blocked' } });

  expect(platform.appLifecycle.getOtherAppName()).toBeNull();
});

test('opens the system settings for a blocked microphone from the notice', async () => {
  const { platform, services } = await startVoiceSession({ permissions: { microphone: 'blocked' } });

  services.notices.runNoticeAction();

  expect(platform.appLifecycle.getOtherAppName()).toBe('System settings: microphone');
});

test('recognizes in the interface language', async () => {
  const { services, recognizer } = await startVoiceSession();

  await services.settings.updateSettings({ language: 'de' });

  expect(recognizer.startedOptions.at(-1)?.locale).toBe('de-DE');
});

test('recognizes on the device when the pack is installed', async () => {
  const { services, recognizer } = await startVoiceServices();
  recognizer.store.setState({ offlineLocales: ['en-AU'] });

  await services.voice.startListening();

  expect(recognizer.startedOptions).toMatchObject([{ locale: 'en-AU', isOnDevice: true }]);
});

test("biases towards both languages' commands and the labels of every page", async () => {
  const { recognizer } = await startVoiceSession({
    settings: { pageCount: 2 },
    buttons: [createButton(CALCULATOR_ACTION, { pageIndex: 1 })],
  });

  expect(recognizer.startedOptions[0].biasingPhrases).toEqual(
    expect.arrayContaining(['finished', 'zurück', 'sixteen', 'zwölf', 'Calculator']),
  );
});

test('does not restart continuous recognition for a page change', async () => {
  const { recognizer } = await startVoiceSession({ settings: { pageCount: 2 } });

  recognizer.emitFinal('right');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(recognizer.startedOptions).toHaveLength(1);
});
