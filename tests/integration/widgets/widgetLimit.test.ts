import { PLAYER_PROVIDER } from '../../../dev/fakes/createFakeWidgetHost';
import { moveSlot } from '../../../src/features/buttons/buttonArrangement';
import { createDragController } from '../../../src/features/buttons/createDragController';
import { createButton } from '../../support/createButton';
import { createWidget, startProServices } from '../../support/pro';

const SLOT_COUNTS = { pageCount: 2, buttonsPerPage: 8 };

/** The first page is full. Its second widget is hidden. */
const BUTTONS = [
  createWidget(1, { id: 'first', slotIndex: 0 }),
  createWidget(2, { id: 'hidden', slotIndex: 12 }),
  createButton({ type: 'exit' }, { id: 'exit', slotIndex: 4 }),
  createWidget(3, { id: 'third', pageIndex: 1, slotIndex: 0 }),
];

function startWithFullPage() {
  return startProServices({ buttons: BUTTONS, settings: SLOT_COUNTS });
}

async function dragButton(services, buttonId, pageIndex, slotIndex) {
  const controller = createDragController({ ...services, scheduler: services.platform.scheduler });
  controller.startDrag(buttonId);
  services.navigation.showPage(pageIndex);
  await controller.endDrag(slotIndex);
}

function assignWidget({ widgets }) {
  return widgets.assignWidget({ pageIndex: 0, slotIndex: 6 }, PLAYER_PROVIDER);
}

function moveThirdWidgetUp({ buttons }) {
  return buttons.updateButtons((storedButtons) => moveSlot(storedButtons, { fromIndex: 8, toIndex: 7 }, SLOT_COUNTS));
}

test.each([
  ['assigning a third widget', assignWidget],
  ['dragging a third widget onto the page', (services) => dragButton(services, 'third', 0, 6)],
  ['swapping a button of the page with a third widget', (services) => dragButton(services, 'exit', 1, 0)],
  ['moving a third widget onto the page in the ordered list', moveThirdWidgetUp],
])('%s is refused with a notice', async (_description, addThirdWidget) => {
  const { services, getNoticeCode } = await startWithFullPage();

  await addThirdWidget(services);

  expect(getNoticeCode()).toBe('widgetLimitReached');
  expect(services.buttons.store.getState().buttons).toEqual(BUTTONS);
});

test('Undo is refused if the page has reached the limit since', async () => {
  const { services, getNoticeCode } = await startWithFullPage();
  await services.buttonEditor.clearButton('first');
  await assignWidget(services);

  services.notices.runNoticeAction();
  await jest.advanceTimersByTimeAsync(0);

  expect(getNoticeCode()).toBe('widgetLimitReached');
});

test('two widgets can swap pages', async () => {
  const { services } = await startWithFullPage();

  await dragButton(services, 'third', 0, 0);

  expect(services.buttons.store.getState().buttons.map((button) => button.pageIndex)).toEqual([1, 0, 0, 0]);
});

test('replacing all buttons cannot exceed the limit', async () => {
  const { services } = await startWithFullPage();

  expect(() => services.buttons.prepareWrite([...BUTTONS, createWidget(null, { slotIndex: 6 })])).toThrow(
    'buttons exceeds the widget limit at pageIndex 0',
  );
});
