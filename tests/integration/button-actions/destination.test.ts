import { startWithButton } from './startWithButton';

function startWithDestination(destination) {
  return startWithButton({ type: 'destination', name: 'Work', destination });
}

test('passes an address with umlauts and an ampersand to the navigation app intact', async () => {
  const { platform, pressButton } = await startWithDestination('Müller & Söhne, Hauptstraße 5');

  await pressButton();

  expect(platform.appLifecycle.getOtherAppName()).toBe(
    'geo:0,0?q=M%C3%BCller%20%26%20S%C3%B6hne%2C%20Hauptstra%C3%9Fe%205',
  );
});

test.each([
  { packageName: 'com.google.android.apps.maps', expected: 'google.navigation:q=Ulm' },
  { packageName: 'com.waze', expected: 'https://waze.com/ul?q=Ulm&navigate=yes' },
])('starts route guidance if the default app is $packageName', async ({ packageName, expected }) => {
  const { platform, pressButton } = await startWithDestination('Ulm');
  platform.intentLauncher.store.setState({ uriHandlerPackageName: packageName });
  const openUri = jest.spyOn(platform.intentLauncher, 'openUri');

  await pressButton();

  expect(openUri.mock.calls).toEqual([[expected, packageName]]);
});

test('shows the destination if the app rejects its guidance URI', async () => {
  const { platform, pressButton } = await startWithDestination('Ulm');
  platform.intentLauncher.store.setState({ uriHandlerPackageName: 'com.waze' });
  jest.spyOn(platform.intentLauncher, 'openUri').mockResolvedValueOnce(false);

  await pressButton();

  expect(platform.appLifecycle.getOtherAppName()).toBe('geo:0,0?q=Ulm');
});

test('shows a notice when no navigation app is installed', async () => {
  const { platform, pressButton, getNoticeCode } = await startWithDestination('Ulm');
  platform.intentLauncher.store.setState({ uriHandlerPackageName: null });

  await pressButton();

  expect(getNoticeCode()).toBe('navigationAppMissing');
});

test('shows a notice when imported coordinates are out of range', async () => {
  const { pressButton, getNoticeCode } = await startWithDestination('148.1, 11.5');

  await pressButton();

  expect(getNoticeCode()).toBe('destinationInvalid');
});
