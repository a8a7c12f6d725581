import { act, screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import { CHECK_DELAY_MS, startProServices } from '../../support/pro';
import { advanceTime, renderApp } from '../../support/renderApp';
import { createRestartedPlatform } from '../../support/startTestServices';
import { pressRow, selectMenuItem } from '../../support/userActions';

async function renderWithAd() {
  const app = await renderApp();
  await advanceTime(CHECK_DELAY_MS);
  return app;
}

test('the strip is reserved in the first frame, before any ad', async () => {
  await renderApp();

  expect(screen.getByTestId('ad-strip')).toHaveStyle({ marginTop: 4, height: 62 });
  expect(screen.queryByText('Test ad')).not.toBeOnTheScreen();
});

test('the banner shows without Pro', async () => {
  await renderWithAd();

  expect(screen.getByText('Test ad')).toBeOnTheScreen();
});

test('a cached entitlement omits the strip in the first frame', async () => {
  const { platform } = await startProServices();

  await renderApp({ platform: createRestartedPlatform(platform) });

  expect(screen.queryByTestId('ad-strip')).not.toBeOnTheScreen();
});

test('buying Pro removes the strip', async () => {
  const { services } = await renderWithAd();

  await act(() => services.pro.buyPro());

  expect(screen.queryByTestId('ad-strip')).not.toBeOnTheScreen();
});

test('over the lock screen the strip stays, and is empty', async () => {
  const { platform } = await renderWithAd();

  await act(() => platform.keyguard.setStatus('dismissible'));

  expect(screen.getByTestId('ad-strip')).toBeEmptyElement();
});

test('Settings opens the privacy options where the law requires them', async () => {
  const platform = await createTestPlatform();
  platform.adNetwork.store.setState({ isConsentRegion: true, answeredForms: ['consent'] });
  await renderApp({ platform, permissions: { location: 'granted' } });
  await advanceTime(CHECK_DELAY_MS);
  await selectMenuItem('Settings');

  await pressRow('Ad privacy options');

  expect(platform.adNetwork.store.getState().answeredForms).toEqual(['consent', 'privacyOptions']);
});

test('Settings has no privacy options elsewhere', async () => {
  await renderWithAd();

  await selectMenuItem('Settings');

  expect(screen.queryByText('Ad privacy options')).not.toBeOnTheScreen();
});
