import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButton, pressRow } from '../support/userActions';

async function chooseWidgetFor(buttonNumber) {
  await pressButton(`Empty button ${buttonNumber}`);
  await pressRow('Widget');
}

async function buyProAndAddTwoWidgets() {
  await chooseWidgetFor(1);
  await pressButton('Buy for €4.99');
  await pressButton('Choose a widget');
  await pressRow('Player');
  await chooseWidgetFor(3);
  await pressRow('Forecast');
}

test('check 5: without Pro, Widget opens the Pro screen', async () => {
  await renderApp();

  await chooseWidgetFor(1);

  expect(screen.getByRole('heading', { name: 'Car Dock Pro' })).toBeOnTheScreen();
});

test('check 5: after buying, two widgets fit on a page', async () => {
  await renderApp();

  await buyProAndAddTwoWidgets();

  expect(screen.getByText('Player widget')).toBeOnTheScreen();
  expect(screen.getByText('Forecast widget')).toBeOnTheScreen();
});

test('check 5: a third widget is refused', async () => {
  const { services } = await renderApp();
  await buyProAndAddTwoWidgets();

  await chooseWidgetFor(5);

  expect(screen.getByRole('alert')).toHaveTextContent('A page holds at most two widgets, hidden ones included.');
  expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
  expect(services.buttons.store.getState().buttons).toHaveLength(2);
});
