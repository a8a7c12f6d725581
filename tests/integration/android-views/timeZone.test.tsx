import { screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { advanceTime, renderApp } from '../../support/renderApp';

test('shows the time of a new time zone from the next minute', async () => {
  const { platform } = await renderApp({ buttons: [createButton({ type: 'time' })] });

  platform.deviceInfo.store.setState({ timeZoneChangeHours: 1 });
  await advanceTime(60_000);

  expect(screen.getByText('15:06')).toBeOnTheScreen();
});

test('applies the switch hours in a new time zone', async () => {
  const { platform, services } = await renderApp({ settings: { themeMode: 'time', nightStart: '15:00' } });

  platform.deviceInfo.store.setState({ timeZoneChangeHours: 1 });
  await advanceTime(60_000);

  expect(services.theme.store.getState().themeName).toBe('night');
});
