import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton, selectChoice, selectMenuItem } from '../../support/userActions';

test('stops in the background', async () => {
  const { platform } = await renderApp();

  await act(() => platform.appLifecycle.showOtherApp('Maps'));

  expect(platform.locationSource.getWatchAccuracies()).toEqual([]);
});

test('stops on a set-up screen', async () => {
  const { platform } = await renderApp();

  await selectMenuItem('Settings');

  expect(platform.locationSource.getWatchAccuracies()).toEqual([]);
});

test('stops when the activity is destroyed', async () => {
  const { platform } = await renderApp();

  await screen.unmount();

  expect(platform.locationSource.getWatchAccuracies()).toEqual([]);
});

test('uses the chosen accuracy', async () => {
  const { platform } = await renderApp();
  await selectMenuItem('Settings');
  await selectChoice('Accuracy', 'Balanced');

  await pressButton('Back');

  expect(platform.locationSource.getWatchAccuracies()).toEqual(['balanced']);
});

test('continues when a replaced activity is destroyed after its successor has started', async () => {
  const { platform, services } = await renderApp();
  services.navigation.registerNavigator();

  await screen.unmount();

  expect(platform.locationSource.getWatchAccuracies()).toEqual(['high']);
});
