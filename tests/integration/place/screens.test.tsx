import { act, screen } from '@testing-library/react-native';

import { createPalettes } from '../../../src/components/theme/createPalette';
import { DEFAULT_COLORS } from '../../../src/features/theme/ThemeColors';
import { emitFixAfter } from '../../support/driving';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressRow, selectChoice, selectMenuItem } from '../../support/userActions';

let platform;

beforeEach(async () => {
  ({ platform } = await renderApp());
  await act(() => emitFixAfter(platform, 0, { latitude: 48.137, longitude: 11.575 }));
});

test('shows the place name in the Cockpit', async () => {
  await selectMenuItem('Cockpit');

  expect(screen.getByTestId('cockpit-displays')).toContainElement(screen.getByText('München'));
});

test('shows the name in the language chosen in Settings', async () => {
  await selectMenuItem('Settings');

  await selectChoice('Place names', 'English');
  await pressButton('Back');

  expect(screen.getByTestId('place-name')).toHaveTextContent('Munich');
});

test('greys the last name while offline', async () => {
  platform.connectivity.store.setState({ isOnline: false });

  await act(() => emitFixAfter(platform, 1_000, { latitude: 48.2, longitude: 11.575 }));

  expect(screen.getByLabelText('Last known place: München')).toHaveStyle({
    color: createPalettes(DEFAULT_COLORS.day).topBar.secondaryText,
  });
});

test.each(['Version 0.0.0-dev', /GeoNames/, /OpenStreetMap/, /BKG/, /Natural Earth/])(
  'shows %s on the About screen',
  async (text) => {
    await selectMenuItem('Settings');

    await pressRow('About');

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
