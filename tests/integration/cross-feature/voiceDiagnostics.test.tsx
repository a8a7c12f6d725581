import { screen } from '@testing-library/react-native';

import { renderSettingsRow } from '../../support/settingsActions';

test('Diagnostics lists a blocked microphone', async () => {
  await renderSettingsRow('Diagnostics', { permissions: { microphone: 'blocked' } });

  expect(screen.getByLabelText('Microphone')).toHaveTextContent(/Needed for: Voice control/);
});

test.each(['Notifications', 'Display over other apps'])(
  'Diagnostics lists "%s" once voice control has been used',
  async (name) => {
    await renderSettingsRow('Diagnostics', { permissions: { microphone: 'granted' } });

    expect(screen.getByLabelText(name)).toHaveTextContent(/Not allowed/);
  },
);

test('the home app needs no overlay permission for "home"', async () => {
  await renderSettingsRow('Diagnostics', { permissions: { microphone: 'granted', homeRole: 'granted' } });

  expect(screen.queryByText('Display over other apps')).toBeNull();
});
