import { screen, within } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { renderApp } from '../../support/renderApp';

const HINT_PATTERN = /^(Tap|Hold|Swipe) /;

function createButtonsInSlots(slotIndexes: number[]) {
  return slotIndexes.map((slotIndex) => createButton({ type: 'time' }, { slotIndex }));
}

test.each([
  { slotIndexes: [], buttonName: 'Empty button 1', expectedHint: 'Tap to add a button' },
  { slotIndexes: [0], buttonName: 'Empty button 2', expectedHint: 'Hold a button to edit it' },
  { slotIndexes: [0, 1], buttonName: 'Empty button 3', expectedHint: 'Hold a label to move its button' },
  { slotIndexes: [0, 4, 5], buttonName: 'Empty button 2', expectedHint: 'Swipe down for voice control' },
])('shows "$expectedHint" on $buttonName', async ({ slotIndexes, buttonName, expectedHint }) => {
  await renderApp({ buttons: createButtonsInSlots(slotIndexes) });

  expect(within(screen.getByRole('button', { name: buttonName })).getByText(expectedHint)).toBeOnTheScreen();
});

test('shows one hint on two empty pages', async () => {
  await renderApp({ settings: { pageCount: 2 } });

  expect(screen.getAllByText(HINT_PATTERN, { includeHiddenElements: true })).toHaveLength(1);
});

test('shows no hint once four buttons are assigned', async () => {
  await renderApp({ buttons: createButtonsInSlots([0, 1, 2, 3]) });

  expect(screen.queryByText(HINT_PATTERN)).not.toBeOnTheScreen();
});

test('shows no hint on a tile that is too small for it', async () => {
  await renderApp({ settings: { buttonsPerPage: 16 } });

  expect(screen.queryByText(HINT_PATTERN)).not.toBeOnTheScreen();
});
