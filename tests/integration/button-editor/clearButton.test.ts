import { createButton } from '../../support/createButton';
import { startTestServices } from '../../support/startTestServices';

const BUTTON = createButton({ type: 'exit' }, { label: 'Leave' });

async function startWithReassignedSlot(buttonsPerPage: number) {
  const { services } = await startTestServices({ settings: { buttonsPerPage }, buttons: [BUTTON] });
  await services.buttonEditor.clearButton(BUTTON.id);
  await services.buttons.assignButton(BUTTON, { type: 'time' });
  return services;
}

async function runUndo(services) {
  services.notices.runNoticeAction();
  await jest.advanceTimersByTimeAsync(0);
}

test('Undo uses the first empty slot if the cleared one was assigned meanwhile', async () => {
  const services = await startWithReassignedSlot(8);

  await runUndo(services);

  expect(services.buttons.store.getState().buttons).toMatchObject([
    { slotIndex: 0, action: { type: 'time' } },
    { slotIndex: 1, label: 'Leave' },
  ]);
});

test('Undo on a full page replaces nothing and shows a notice', async () => {
  const services = await startWithReassignedSlot(1);

  await runUndo(services);

  expect(services.buttons.store.getState().buttons).toMatchObject([{ action: { type: 'time' } }]);
  expect(services.notices.store.getState().notice).toEqual({ code: 'undoPageFull' });
});

test('a failed Clear keeps the button and offers no Undo', async () => {
  const { platform, services } = await startTestServices({ buttons: [BUTTON] });
  jest.spyOn(platform.sqlDriver, 'executeBatch').mockRejectedValue(new Error('disk full'));

  await services.buttonEditor.clearButton(BUTTON.id);

  expect(services.buttons.store.getState().buttons).toEqual([BUTTON]);
  expect(services.notices.store.getState().notice).toEqual({ code: 'saveFailed' });
});
