import { createButton } from './Button';
import { moveSlot, swapSlots } from './buttonArrangement';

const COUNTS = { pageCount: 2, buttonsPerPage: 2 };

/** A layout maps each button's id to `[pageIndex, slotIndex]`. */
function createButtons(layout: Record<string, number[]>) {
  return Object.entries(layout).map(([id, [pageIndex, slotIndex]]) => ({
    ...createButton({ type: 'exit' }, { pageIndex, slotIndex }),
    id,
  }));
}

function getLayout(buttons) {
  return Object.fromEntries(buttons.map(({ id, pageIndex, slotIndex }) => [id, [pageIndex, slotIndex]]));
}

test('swaps two buttons', () => {
  const buttons = createButtons({ a: [0, 0], b: [0, 1], c: [1, 1] });

  expect(getLayout(swapSlots(buttons, buttons[0], buttons[2]))).toEqual({ a: [1, 1], b: [0, 1], c: [0, 0] });
});

test('swaps a button with an empty slot', () => {
  const buttons = createButtons({ a: [0, 0] });

  expect(getLayout(swapSlots(buttons, buttons[0], { pageIndex: 1, slotIndex: 0 }))).toEqual({ a: [1, 0] });
});

test.each([
  [0, 3, { a: [1, 1], b: [0, 0], c: [1, 0] }],
  [3, 0, { a: [0, 1], b: [1, 0], c: [0, 0] }],
])('moving slot %i to %i shifts the slots in between across pages', (fromIndex, toIndex, expectedLayout) => {
  const buttons = createButtons({ a: [0, 0], b: [0, 1], c: [1, 1] });

  expect(getLayout(moveSlot(buttons, { fromIndex, toIndex }, COUNTS))).toEqual(expectedLayout);
});

test('moving a slot leaves a hidden button untouched', () => {
  const buttons = createButtons({ a: [0, 0], hidden: [0, 2] });

  expect(moveSlot(buttons, { fromIndex: 0, toIndex: 3 }, COUNTS)[1]).toBe(buttons[1]);
});
