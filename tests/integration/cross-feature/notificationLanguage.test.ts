import { startVoiceSession } from '../../support/startVoiceSession';

test.each([
  ['dock mode', (platform) => platform.dockWatcher.store.getState().options, 'Dock-Modus ist an'],
  ['location', (platform) => platform.locationSession.store.getState().notification, 'Tempo wird gemessen'],
  ['voice control', (platform) => platform.microphoneService.getNotification(), 'Sprachsteuerung ist an'],
])('the %s notification follows a language change', async (_name, getNotification, expectedTitle) => {
  const { platform, services } = await startVoiceSession({ settings: { speedAlert: true } });
  services.dockMode.startDockMode();

  await services.settings.updateSettings({ language: 'de' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getNotification(platform).title).toBe(expectedTitle);
});
