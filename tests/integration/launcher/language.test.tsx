import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import { renderApp } from '../../support/renderApp';
import { selectChoice, selectMenuItem } from '../../support/userActions';

test('the first start on a German phone is in German', async () => {
  const platform = await createTestPlatform();
  platform.deviceInfo.store.setState({ locale: { languageCodes: ['de'], regionCode: 'AT', uses24HourClock: true } });

  await renderApp({ platform });

  expect(screen.getByRole('heading', { name: 'Standort verwenden?' })).toBeOnTheScreen();
});

test('choosing a language applies at once', async () => {
  await renderApp();
  await selectMenuItem('Settings');

  await selectChoice('Language', 'Deutsch');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});
