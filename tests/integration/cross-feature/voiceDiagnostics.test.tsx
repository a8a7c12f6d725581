import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressRow, selectMenuItem } from '../../support/userActions';

async function openDiagnostics(permissions) {
  await renderApp({ permissions });
  await selectMenuItem('Settings');
  await pressRow('Diagnostics');
}

test('Diagnostics lists a blocked microphone', async () => {
  await openDiagnostics({ microphone: 'blocked' });

  expect(screen.getByLabelText('Microphone')).toHaveTextContent(/Needed for: Voice control/);
});

test.each(['Notifications', 'Display over other apps'])(
  'Diagnostics lists "%s" once voice control has been used',
  async (name) => {
    await openDiagnostics({ microphone: 'granted' });

    expect(screen.getByLabelText(name)).toHaveTextContent(/Not allowed/);
  },
);

test('the home app needs no overlay permission for "home"', async () => {
  await openDiagnostics({ microphone: 'granted', homeRole: 'granted' });

  expect(screen.queryByText('Display over other apps')).toBeNull();
});
