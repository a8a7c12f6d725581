import { act, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';
import { renderApp } from '../../support/renderApp';
import { createRestartedPlatform } from '../../support/startTestServices';
import { pressButton } from '../../support/userActions';

async function renderWithPermissions(statuses) {
  const { platform } = await renderApp({ buttons: [createButton({ type: 'speed' })] });
  await act(() => platform.permissions.store.setState(statuses));
  return platform;
}

describe('the first Dock', () => {
  test('gives the reason before it requests the permission', async () => {
    const { platform } = await renderApp({ platform: await createTestPlatform() });

    expect(screen.getByText(/needs your precise location to show speed/)).toBeOnTheScreen();
    expect(platform.permissions.getRequestedNames()).toEqual([]);
  });

  test('starts location updates once the user has agreed', async () => {
    const { platform } = await renderApp({ platform: await createTestPlatform() });

    await pressButton('Continue');

    expect(platform.locationSource.getWatchAccuracies()).toEqual(['high']);
  });

  test('does not ask again after a restart', async () => {
    const { platform } = await renderApp({ platform: await createTestPlatform() });
    await pressButton('Not now');

    await renderApp({ platform: createRestartedPlatform(platform) });

    expect(screen.queryByText('Use your location?')).not.toBeOnTheScreen();
  });
});

test.each([
  { statuses: { location: 'denied' }, prompt: 'Allow location', expectedNames: ['location'] },
  { statuses: { locationServices: 'denied' }, prompt: 'Switch on location', expectedNames: ['locationServices'] },
])('with $statuses, "$prompt" shows the system dialog', async ({ statuses, prompt, expectedNames }) => {
  const platform = await renderWithPermissions(statuses);

  await pressButton(prompt);

  expect(platform.permissions.getRequestedNames()).toEqual(expectedNames);
});

test.each([
  { status: 'blocked', prompt: 'Allow location in settings' },
  { status: 'approximate', prompt: 'Allow precise location' },
])('with $status location, "$prompt" opens the system settings', async ({ status, prompt }) => {
  const platform = await renderWithPermissions({ location: status });

  await pressButton(prompt);

  expect(platform.appLifecycle.getOtherAppName()).toBe('System settings: location');
});

test.each([{ location: 'blocked' }, { location: 'approximate' }, { locationServices: 'denied' }])(
  'shows "—" with %p',
  async (statuses) => {
    const platform = await renderWithPermissions(statuses);

    await act(() => platform.locationSource.emitFix({ speedMps: 10 }));

    expect(screen.getByRole('button', { name: '— km/h' })).toBeOnTheScreen();
  },
);

test('a permission granted in the system settings takes effect on return', async () => {
  const platform = await renderWithPermissions({ location: 'blocked' });
  await act(() => platform.appLifecycle.showOtherApp('Settings'));
  platform.permissions.setStatus('location', 'granted');

  await act(() => platform.appLifecycle.resumeApp());

  expect(platform.locationSource.getWatchAccuracies()).toEqual(['high']);
});

test('shows no prompt while no button needs the location', async () => {
  await renderApp({ permissions: { location: 'denied' } });

  await pressButton('Not now');

  expect(screen.queryByRole('button', { name: 'Allow location' })).not.toBeOnTheScreen();
});
