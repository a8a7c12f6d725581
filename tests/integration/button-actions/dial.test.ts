import { startWithButton } from './startWithButton';

function startWithDialButton(phoneNumber, placeCalls = 'granted') {
  return startWithButton({ type: 'dial', name: 'Office', phoneNumber }, { permissions: { placeCalls } });
}

test('calls the number with its plus sign, spaces, brackets, * and #', async () => {
  const { platform, pressButton } = await startWithDialButton('+49 (30) 23125 000,*12#');

  await pressButton();

  expect(platform.dialer.getPlacedCalls()).toMatchObject([{ phoneNumber: '+49 (30) 23125 000,*12#' }]);
});

test.each([
  { isHeadsetConnected: false, expected: true },
  { isHeadsetConnected: true, expected: false },
])(
  'starts with isSpeakerOn $expected if isHeadsetConnected is $isHeadsetConnected',
  async ({ isHeadsetConnected, expected }) => {
    const { platform, pressButton } = await startWithDialButton('030 23125000');
    platform.audioOutput.store.setState({ isHeadsetConnected });

    await pressButton();

    expect(platform.dialer.getPlacedCalls()).toMatchObject([{ isSpeakerOn: expected }]);
  },
);

test('only opens the dialer for a service code', async () => {
  const { platform, pressButton } = await startWithDialButton('**21*03023125000#');

  await pressButton();

  expect(platform.appLifecycle.getOtherAppName()).toBe('Dialer: **21*03023125000#');
  expect(platform.dialer.getPlacedCalls()).toEqual([]);
});

describe('without the call permission', () => {
  test('opens the dialer with the number filled in', async () => {
    const { platform, pressButton } = await startWithDialButton('030 23125000', 'denied');

    await pressButton();

    expect(platform.appLifecycle.getOtherAppName()).toBe('Dialer: 030 23125000');
  });

  test('shows no permission dialog on a press', async () => {
    const { platform, pressButton } = await startWithDialButton('030 23125000', 'denied');

    await pressButton();

    expect(platform.permissions.getRequestedNames()).toEqual([]);
  });

  test('shows a notice when the device has no phone app', async () => {
    const { platform, pressButton, getNoticeCode } = await startWithDialButton('030 23125000', 'unsupported');
    platform.dialer.uninstallPhoneApp();

    await pressButton();

    expect(getNoticeCode()).toBe('phoneAppMissing');
  });
});
