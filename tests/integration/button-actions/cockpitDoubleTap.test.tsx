import { screen } from '@testing-library/react-native';

import { createButtons } from '../../support/createButton';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

async function openCockpit() {
  const { platform } = await renderApp({
    permissions: { placeCalls: 'granted' },
    buttons: createButtons({ type: 'time' }, { type: 'dial', name: 'Office', phoneNumber: '030 23125000' }),
  });
  await pressButton(/Time$/);
  return platform;
}

test('the Cockpit stays open on a second tap within 400 ms', async () => {
  await openCockpit();
  await advanceTime(399);

  await pressButton('Close Cockpit');

  expect(screen.getByTestId('cockpit-center')).toBeOnTheScreen();
});

test.each([
  { intervalMs: 399, expectedCallCount: 0 },
  { intervalMs: 400, expectedCallCount: 1 },
])(
  'a tap on a dial button $intervalMs ms after closing the Cockpit places $expectedCallCount calls',
  async ({ intervalMs, expectedCallCount }) => {
    const platform = await openCockpit();
    await advanceTime(400);
    await pressButton('Close Cockpit');
    await advanceTime(intervalMs);

    await pressButton('Office');

    expect(platform.dialer.getPlacedCalls()).toHaveLength(expectedCallCount);
  },
);
