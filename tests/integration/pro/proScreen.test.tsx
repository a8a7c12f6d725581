import { act, screen } from '@testing-library/react-native';

import { CHECK_DELAY_MS, PRO_PURCHASE, renderProApp, reopenApp } from '../../support/pro';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressButton, pressRow, selectMenuItem } from '../../support/userActions';

const BUY_LABEL = 'Buy for €4.99';

async function openProScreen() {
  await selectMenuItem('Settings');
  await pressRow('Car Dock Pro');
  await advanceTime(CHECK_DELAY_MS);
}

async function renderProScreen({ paymentOutcome = 'purchased', isOnline = true } = {}) {
  const { platform } = await renderApp();
  platform.billing.store.setState({ paymentOutcome });
  platform.connectivity.store.setState({ isOnline });
  await openProScreen();
  return platform;
}

test("buying at the store's price activates Pro", async () => {
  await renderProScreen();

  await pressButton(BUY_LABEL);

  expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});

test('a refusal shows "Purchase not completed" and keeps the offer', async () => {
  await renderProScreen({ paymentOutcome: 'refused' });

  await pressButton(BUY_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent('Purchase not completed');
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('"Payment pending" replaces the offer', async () => {
  await renderProScreen({ paymentOutcome: 'pending' });

  await pressButton(BUY_LABEL);

  expect(screen.getByRole('heading', { name: 'Payment pending' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_LABEL })).not.toBeOnTheScreen();
});

test('a pending payment activates Pro when it completes', async () => {
  const platform = await renderProScreen({ paymentOutcome: 'pending' });
  await pressButton(BUY_LABEL);

  await act(() => platform.billing.completePendingPayments());

  expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});

test.each(['Restore purchase', BUY_LABEL])('"%s" finds a purchase made on another phone', async (label) => {
  const platform = await renderProScreen();
  platform.billing.store.setState({ purchases: [PRO_PURCHASE] });

  await pressButton(label);

  expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});

test.each([
  { isOnline: true, expectedText: 'No Pro purchase found for this Google account.' },
  { isOnline: false, expectedText: 'Can’t reach Google Play. Check your connection.' },
])('a failed Restore gives its reason: $expectedText', async ({ isOnline, expectedText }) => {
  await renderProScreen({ isOnline });

  await pressButton('Restore purchase');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('"Try again" loads the price once the store is reachable', async () => {
  const platform = await renderProScreen({ isOnline: false });
  platform.connectivity.store.setState({ isOnline: true });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('an unconfirmed purchase asks to connect, not to buy', async () => {
  const { platform } = await renderProApp();
  jest.spyOn(platform.billing, 'listPurchases').mockResolvedValue(null);
  jest.setSystemTime(new Date('2027-01-16T14:05:00'));
  await act(() => reopenApp(platform));

  await openProScreen();

  expect(screen.getByRole('heading', { name: 'Connect once to confirm Pro' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_LABEL })).not.toBeOnTheScreen();
});
