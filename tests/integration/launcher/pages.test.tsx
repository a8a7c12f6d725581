import { act, screen } from '@testing-library/react-native';

import { CALCULATOR_ACTION, createButton } from '../../support/createButton';
import { renderApp } from '../../support/renderApp';
import { pressButton, swipePages } from '../../support/userActions';

test('a swipe to the left shows the buttons of the next page', async () => {
  await renderApp({ settings: { pageCount: 3 }, buttons: [createButton(CALCULATOR_ACTION, { pageIndex: 1 })] });

  await swipePages(-200);

  expect(screen.getByRole('button', { name: 'Calculator' })).toBeOnTheScreen();
});

test.each([
  { name: 'a short swipe', translationX: -40 },
  { name: 'a swipe past the first page', translationX: 200 },
])('$name keeps the page', async ({ translationX }) => {
  await renderApp({ settings: { pageCount: 3 } });

  await swipePages(translationX);

  expect(screen.getByRole('button', { name: 'Page 1 of 3' })).toBeOnTheScreen();
});

test('a tap on the page dots shows the next page', async () => {
  await renderApp({ settings: { pageCount: 3 } });

  await pressButton('Page 1 of 3');

  expect(screen.getByRole('button', { name: 'Page 2 of 3' })).toBeOnTheScreen();
});

test('mounts only the current page and its neighbour out of 8', async () => {
  await renderApp({ settings: { pageCount: 8 } });

  expect(screen.getAllByLabelText('Empty button 1', { includeHiddenElements: true })).toHaveLength(2);
});

test('lowering the page count below the current page shows the last page', async () => {
  const { services } = await renderApp({ settings: { pageCount: 4 } });
  await act(() => services.navigation.showPage(3));

  await act(() => services.settings.updateSettings({ pageCount: 2 }));

  expect(screen.getByRole('button', { name: 'Page 2 of 2' })).toBeOnTheScreen();
});

describe('a button beyond a lowered count', () => {
  async function hideEighthButton() {
    const { services } = await renderApp({ buttons: [createButton(CALCULATOR_ACTION, { slotIndex: 7 })] });
    await act(() => services.settings.updateSettings({ buttonsPerPage: 4 }));
    return services;
  }

  test('is hidden', async () => {
    await hideEighthButton();

    expect(screen.queryByRole('button', { name: 'Calculator' })).not.toBeOnTheScreen();
  });

  test('shows again when the count is raised', async () => {
    const services = await hideEighthButton();

    await act(() => services.settings.updateSettings({ buttonsPerPage: 8 }));

    expect(screen.getByRole('button', { name: 'Calculator' })).toBeOnTheScreen();
  });
});
