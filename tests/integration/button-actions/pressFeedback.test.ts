import { renderSettings } from '../../support/settingsActions';
import { pressRow } from '../../support/userActions';

import { startWithButton } from './startWithButton';

describe('press feedback', () => {
  test.each([
    { clickSound: false, clickVibration: false, expected: { clickCount: 0, vibrationCount: 0 } },
    { clickSound: true, clickVibration: false, expected: { clickCount: 1, vibrationCount: 0 } },
    { clickSound: false, clickVibration: true, expected: { clickCount: 0, vibrationCount: 1 } },
  ])('follows clickSound $clickSound and clickVibration $clickVibration', async ({ expected, ...settings }) => {
    const { platform, pressButton } = await startWithButton({ type: 'nextTrack' }, { settings });

    await pressButton();

    expect(platform.pressFeedback.store.getState()).toEqual(expected);
  });

  test('does not stop the action when it fails', async () => {
    const { platform, pressButton } = await startWithButton({ type: 'nextTrack' }, { settings: { clickSound: true } });
    jest.spyOn(platform.pressFeedback, 'playClick').mockRejectedValue(new Error('Audio service unavailable'));

    await pressButton();

    expect(platform.mediaPlayers.store.getState().sentKeys).toEqual(['next']);
  });
});

test.each([
  { title: 'Click sound', key: 'clickSound' },
  { title: 'Vibration', key: 'clickVibration' },
])('the Settings row "$title" switches $key on', async ({ title, key }) => {
  const { services } = await renderSettings({ settings: { [key]: false } });

  await pressRow(title, 'switch');

  expect(services.settings.store.getState()[key]).toBe(true);
});
