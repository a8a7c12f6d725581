import { FORECAST_PROVIDER, PLAYER_PROVIDER } from '../../../dev/fakes/createFakeWidgetHost';
import { createProPlatform, createWidget, reopenApp, startCheckedServices, startProServices } from '../../support/pro';

const FIRST_SLOT = { pageIndex: 0, slotIndex: 0 };
const UNDO_DURATION_MS = 10_000;

async function listAllocatedIds({ widgetHost }) {
  await jest.advanceTimersByTimeAsync(0);
  return widgetHost.listWidgetIds();
}

function listStoredIds({ buttons }) {
  return buttons.store.getState().buttons.map((button) => button.action.widgetId);
}

test('assigning stores the provider and its bound id', async () => {
  const { services } = await startProServices();

  await services.widgets.assignWidget(FIRST_SLOT, PLAYER_PROVIDER);

  expect(services.buttons.store.getState().buttons[0].action).toEqual({
    type: 'widget',
    name: 'Player',
    provider: 'com.example.music/com.example.music.PlayerWidget',
    widgetId: 100,
  });
});

test('the bind dialog is skipped once binding is always allowed', async () => {
  const { platform, services } = await startProServices();
  platform.widgetHost.store.setState({ isAlwaysAllowed: true, acceptsBinding: false });

  expect(await services.widgets.assignWidget(FIRST_SLOT, PLAYER_PROVIDER)).toBe(true);
});

test.each([
  ['the bind dialog', { acceptsBinding: false }],
  ['the configuration', { completesConfiguration: false }],
])('canceling %s frees the id and assigns nothing', async (_description, userChoices) => {
  const { platform, services } = await startProServices();
  platform.widgetHost.store.setState(userChoices);

  await services.widgets.assignWidget(FIRST_SLOT, FORECAST_PROVIDER);

  expect(await listAllocatedIds(platform)).toEqual([]);
  expect(listStoredIds(services)).toEqual([]);
});

test.each([
  ['widgetHost', 'configureWidget', 'widgetSetupFailed'],
  ['sqlDriver', 'executeBatch', 'saveFailed'],
])('a failure of %s.%s frees the id and shows %s', async (capabilityName, methodName, expectedNoticeCode) => {
  const { platform, services, getNoticeCode } = await startProServices();
  jest.spyOn(platform[capabilityName], methodName).mockRejectedValue(new Error('Device call failed'));

  await services.widgets.assignWidget(FIRST_SLOT, FORECAST_PROVIDER);

  expect(await listAllocatedIds(platform)).toEqual([]);
  expect(getNoticeCode()).toBe(expectedNoticeCode);
});

test('clearing frees the id once Undo has expired', async () => {
  const { platform, services } = await startProServices({ buttons: [createWidget(1, { id: 'player' })] });

  await services.buttonEditor.clearButton('player');
  await jest.advanceTimersByTimeAsync(UNDO_DURATION_MS);

  expect(await listAllocatedIds(platform)).toEqual([]);
});

test('Undo keeps the id, and with it the configuration', async () => {
  const { platform, services } = await startProServices({ buttons: [createWidget(1, { id: 'player' })] });
  await services.buttonEditor.clearButton('player');

  services.notices.runNoticeAction();
  await jest.advanceTimersByTimeAsync(UNDO_DURATION_MS);

  expect(await listAllocatedIds(platform)).toEqual([1]);
});

test('replacing a widget frees its id', async () => {
  const { platform, services } = await startProServices({ buttons: [createWidget(1)] });

  await services.buttons.assignButton(FIRST_SLOT, { type: 'exit' });

  expect(await listAllocatedIds(platform)).toEqual([]);
});

test('an id that an earlier process orphaned is freed at the start', async () => {
  const platform = await createProPlatform([createWidget(1), createWidget(2)]);

  await startCheckedServices({ platform, buttons: [createWidget(2)] });

  expect(await listAllocatedIds(platform)).toEqual([2]);
});

test('a refund keeps the widget and its id', async () => {
  const { platform, services } = await startProServices({ buttons: [createWidget(1)] });

  platform.billing.refundPurchases();
  await reopenApp(platform);

  expect(listStoredIds(services)).toEqual([1]);
  expect(await listAllocatedIds(platform)).toEqual([1]);
});
