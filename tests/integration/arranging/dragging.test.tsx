import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createButton } from '../../support/createButton';
import { recordRenders } from '../../support/recordRenders';
import { advanceTime, renderApp } from '../../support/renderApp';
import { longPressButton, swipePages } from '../../support/userActions';

const FRAME_DURATION_MS = 17;

const BUTTONS = [
  createButton({ type: 'exit' }, { id: 'exit', slotIndex: 0 }),
  createButton({ type: 'date' }, { id: 'date', slotIndex: 1 }),
];

const TO_SECOND_SLOT = { translationX: 176, translationY: 0 };
const TO_RIGHT_EDGE = { translationX: 260, translationY: 0 };
const TO_LEFT_EDGE = { translationX: -84, translationY: 0 };
const TO_TOP_BAR = { translationX: 176, translationY: -160 };

/** Starts dragging the first button by the centre of its label. */
async function startDrag() {
  const gesture = createGestureController('drag-exit');
  await act(() => {
    gesture.begin();
    gesture.activate({ x: 84, y: 130 });
  });
  await advanceTime(FRAME_DURATION_MS);
  return gesture;
}

async function renderDrag() {
  const { platform, services } = await renderApp({ buttons: BUTTONS, settings: { pageCount: 4 } });
  const gesture = await startDrag();

  return {
    platform,
    services,
    gesture,
    getPageIndex: () => services.navigation.store.getState().pageIndex,
    getSlots: () =>
      services.buttons.store.getState().buttons.map((button) => `${button.pageIndex}/${button.slotIndex}`),
  };
}

async function moveAndHoldPointer(gesture, translation, durationMs = 2 * FRAME_DURATION_MS) {
  await act(() => gesture.update(translation));
  await advanceTime(durationMs);
}

test('dropping on another button swaps the two in one transaction', async () => {
  const { platform, gesture, getSlots } = await renderDrag();
  const executeBatch = jest.spyOn(platform.sqlDriver, 'executeBatch');
  await moveAndHoldPointer(gesture, TO_SECOND_SLOT);

  await act(() => gesture.end());

  expect(getSlots()).toEqual(['0/1', '0/0']);
  expect(executeBatch).toHaveBeenCalledTimes(1);
});

test('highlights the slot under the finger', async () => {
  const { gesture } = await renderDrag();

  await moveAndHoldPointer(gesture, TO_SECOND_SLOT);

  const dropTarget = screen.getByTestId('drop-target', { includeHiddenElements: true });
  expect(getAnimatedStyle(dropTarget)).toMatchObject({ left: 184, top: 8, opacity: 1 });
});

test('moving across slots renders nothing', async () => {
  const { gesture } = await renderDrag();
  const renders = recordRenders();

  await act(() => range(200).forEach((step) => gesture.update({ translationX: step, translationY: 2 * step })));
  await advanceTime(FRAME_DURATION_MS);

  expect(renders.getViewRenderCount()).toBe(0);
});

test.each([
  [699, 0],
  [700, 1],
  [1400, 2],
  [7000, 3],
])('holding at the right edge for %i ms shows the page with index %i', async (durationMs, expectedPageIndex) => {
  const { gesture, getPageIndex } = await renderDrag();

  await moveAndHoldPointer(gesture, TO_RIGHT_EDGE, durationMs);

  expect(getPageIndex()).toBe(expectedPageIndex);
});

test('holding at the left edge shows the previous page', async () => {
  const { gesture, getPageIndex } = await renderDrag();
  await moveAndHoldPointer(gesture, TO_RIGHT_EDGE, 1400);

  await moveAndHoldPointer(gesture, TO_LEFT_EDGE, 700);

  expect(getPageIndex()).toBe(1);
});

test('leaving the edge in time turns no page', async () => {
  const { gesture, getPageIndex } = await renderDrag();
  await moveAndHoldPointer(gesture, TO_RIGHT_EDGE, 600);

  await moveAndHoldPointer(gesture, TO_SECOND_SLOT, 2000);

  expect(getPageIndex()).toBe(0);
});

test('a button can be dropped three pages away', async () => {
  const { gesture, getSlots } = await renderDrag();
  await moveAndHoldPointer(gesture, TO_RIGHT_EDGE, 2100);

  await act(() => gesture.end());

  expect(getSlots()).toEqual(['3/1', '0/1']);
});

test('a canceled drag changes neither the slots nor the page', async () => {
  const { gesture, getSlots, getPageIndex } = await renderDrag();
  await moveAndHoldPointer(gesture, TO_RIGHT_EDGE, 700);

  await act(() => gesture.cancel());
  await advanceTime(2000);

  expect(getSlots()).toEqual(['0/0', '0/1']);
  expect(getPageIndex()).toBe(0);
});

test('dropping outside the grid changes nothing', async () => {
  const { gesture, getSlots } = await renderDrag();
  await moveAndHoldPointer(gesture, TO_TOP_BAR);

  await act(() => gesture.end());

  expect(getSlots()).toEqual(['0/0', '0/1']);
});

test('a second finger cannot swipe during a drag', async () => {
  const { getPageIndex } = await renderDrag();

  await swipePages(-200);

  expect(getPageIndex()).toBe(0);
});

test('swiping works again if the dragged button is removed', async () => {
  const { services, getPageIndex } = await renderDrag();

  await act(() => services.buttonEditor.clearButton('exit'));
  await swipePages(-200);

  expect(getPageIndex()).toBe(1);
});

test.each([null, ''])('a long press in the label area opens no editor if the label is %j', async (label) => {
  await renderApp({ buttons: [createButton({ type: 'exit' }, { label })] });

  await longPressButton('Exit', 130);

  expect(screen.queryByLabelText('Label')).not.toBeOnTheScreen();
});

test('no drag starts while the phone is locked', async () => {
  const { platform } = await renderApp({ buttons: BUTTONS });
  await act(() => platform.keyguard.setStatus('secured'));

  await startDrag();

  expect(screen.queryByTestId('drop-target', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
