import { act, screen } from '@testing-library/react-native';
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { createButton } from '../../support/createButton';
import { createWidget, renderProApp } from '../../support/pro';
import { advanceTime } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

/** The widget spreads over slots 0 and 1. A slot is 176 dp from the next column and 172 dp from the next row. */
const BUTTONS = [createWidget(1, { id: 'player' }), createButton({ type: 'exit' }, { id: 'exit', slotIndex: 2 })];

function renderGrid() {
  return renderProApp({ buttons: BUTTONS, permissions: { microphone: 'granted' } });
}

async function dragLabel(buttonId, translation) {
  const gesture = createGestureController(`drag-${buttonId}`);
  await act(() => {
    gesture.begin();
    gesture.activate({ x: 84, y: 150 });
    gesture.update(translation);
    gesture.end();
  });
  await advanceTime(0);
}

function listSlotIndexes({ buttons }) {
  return buttons.store.getState().buttons.map((button) => button.slotIndex);
}

test('a covered slot has no empty button', async () => {
  await renderGrid();

  expect(screen.queryByRole('button', { name: 'Empty button 2' })).not.toBeOnTheScreen();
});

test('a covered slot has no number badge, and the other slots keep their numbers', async () => {
  const { services } = await renderGrid();

  await act(() => services.voice.startListening());

  expect(screen.getAllByText(/^\d$/).map((badge) => badge.props.children)).toEqual([1, 3, 4, 5, 6, 7, 8]);
});

test("saying a widget's number opens its app", async () => {
  const { platform, services } = await renderGrid();
  await act(() => services.voice.startListening());

  await act(() => platform.speechRecognizer.emitFinal('one'));

  expect(platform.appLifecycle.getOtherAppName()).toBe('Music');
});

test('a widget is dragged by its label', async () => {
  const { services } = await renderGrid();

  await dragLabel('player', { translationX: 0, translationY: 344 });

  expect(listSlotIndexes(services)).toEqual([4, 2]);
});

test('a button dropped on a covered slot swaps with the widget', async () => {
  const { services } = await renderGrid();

  await dragLabel('exit', { translationX: 176, translationY: -172 });

  expect(listSlotIndexes(services)).toEqual([2, 0]);
});

test('a long press on the widget opens the editor, which clears it', async () => {
  await renderGrid();

  await act(() => fireGestureHandler(getByGestureTestId('widget-long-press-player')));
  await pressButton('Clear button');

  expect(screen.getAllByRole('button', { name: /^Empty button [12]$/ })).toHaveLength(2);
});
