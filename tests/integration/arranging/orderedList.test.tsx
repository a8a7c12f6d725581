import { fireEvent, screen } from '@testing-library/react-native';

import { createButtons } from '../../support/createButton';
import { recordRenders } from '../../support/recordRenders';
import { pressButton } from '../../support/userActions';
import { openEditor, typeLabel } from '../button-editor/openEditor';

const SETUP = {
  settings: { pageCount: 2, buttonsPerPage: 2 },
  buttons: createButtons({ type: 'exit' }, { type: 'time' }),
};

function getRowNames() {
  return screen.getAllByText(/^(Exit|Time|Empty)$/).map((text) => text.props.children);
}

async function dropRow(from: number, to: number) {
  await fireEvent(screen.getByTestId('slot-list'), 'reorder', { from, to });
}

test('dropping a row on the next page stores the new order', async () => {
  const { getStoredButtons } = await openEditor('Exit', SETUP);
  await pressButton('Arrange buttons');

  await dropRow(0, 2);

  expect(getStoredButtons()).toMatchObject([
    { action: { type: 'exit' }, pageIndex: 1, slotIndex: 0 },
    { action: { type: 'time' }, pageIndex: 0, slotIndex: 0 },
  ]);
});

test.each([
  ['Move Time up', ['Time', 'Exit', 'Empty', 'Empty']],
  ['Move Time down', ['Exit', 'Empty', 'Time', 'Empty']],
])('"%s" moves the row by one', async (name, expectedRowNames) => {
  await openEditor('Exit', SETUP);
  await pressButton('Arrange buttons');

  await pressButton(name);

  expect(getRowNames()).toEqual(expectedRowNames);
});

test('a failed write restores the previous order', async () => {
  const { platform } = await openEditor('Exit', SETUP);
  await pressButton('Arrange buttons');
  jest.spyOn(platform.sqlDriver, 'executeBatch').mockRejectedValue(new Error('disk full'));

  await dropRow(0, 2);

  expect(getRowNames()).toEqual(['Exit', 'Time', 'Empty', 'Empty']);
});

test('saving the editor keeps the position that the list gave its button', async () => {
  const { getStoredButtons } = await openEditor('Exit', SETUP);
  await typeLabel('Leave');
  await pressButton('Arrange buttons');
  await dropRow(0, 1);
  await pressButton('Back');

  await pressButton('Save');

  expect(getStoredButtons()).toMatchObject([{ label: 'Leave', slotIndex: 1 }, { slotIndex: 0 }]);
});

test('a move renders no row that it leaves unchanged', async () => {
  await openEditor('Exit', SETUP);
  await pressButton('Arrange buttons');
  const renders = recordRenders();

  await pressButton('Move Time up');

  expect(renders.getRenderedTexts()).toContain('Page 1, button 1');
  expect(renders.getRenderedTexts()).not.toContain('Empty');
});
