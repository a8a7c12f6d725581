import { FORECAST_PROVIDER, PLAYER_PROVIDER } from '../../../dev/fakes/createFakeWidgetHost';
import { createProPlatform, createWidget, startCheckedServices } from '../../support/pro';

async function createAlwaysAllowingPlatform(boundButtons = []) {
  const platform = await createProPlatform(boundButtons);
  platform.widgetHost.store.setState({ isAlwaysAllowed: true });
  return platform;
}

async function getIdsAfterStart(platform, button) {
  const { services } = await startCheckedServices({ platform, buttons: [button] });
  return {
    storedId: services.buttons.store.getState().buttons[0].action.widgetId,
    allocatedIds: await platform.widgetHost.listWidgetIds(),
  };
}

test.each([null, 55])('a widget with the unbound id %s is rebound without a dialog', async (widgetId) => {
  const ids = await getIdsAfterStart(await createAlwaysAllowingPlatform(), createWidget(widgetId));

  expect(ids).toEqual({ storedId: 100, allocatedIds: [100] });
});

test('a widget that needs the bind dialog waits for the user', async () => {
  const ids = await getIdsAfterStart(await createProPlatform(), createWidget(null));

  expect(ids).toEqual({ storedId: null, allocatedIds: [] });
});

test('a widget that needs configuration waits for the user', async () => {
  const ids = await getIdsAfterStart(await createAlwaysAllowingPlatform(), createWidget(null, {}, FORECAST_PROVIDER));

  expect(ids).toEqual({ storedId: null, allocatedIds: [] });
});

test('no widget is bound without Pro', async () => {
  const platform = await createAlwaysAllowingPlatform();
  platform.billing.refundPurchases();

  expect(await getIdsAfterStart(platform, createWidget(null))).toEqual({ storedId: null, allocatedIds: [] });
});

test('a binding that Android accepts but does not report is made only once', async () => {
  const platform = await createAlwaysAllowingPlatform();
  jest.spyOn(platform.widgetHost, 'getBoundComponentName').mockResolvedValue(null);

  expect(await getIdsAfterStart(platform, createWidget(null))).toEqual({ storedId: 100, allocatedIds: [100] });
});

test('a provider stored in the short form `package/.Class` keeps its binding', async () => {
  const platform = await createAlwaysAllowingPlatform([createWidget(1)]);
  jest.spyOn(platform.widgetHost, 'findProvider').mockResolvedValue(PLAYER_PROVIDER);
  const button = createWidget(1, {}, { ...PLAYER_PROVIDER, componentName: 'com.example.music/.PlayerWidget' });

  expect(await getIdsAfterStart(platform, button)).toEqual({ storedId: 1, allocatedIds: [1] });
});

test('a failed cleanup at the start does not stop the binding', async () => {
  const platform = await createAlwaysAllowingPlatform();
  jest.spyOn(platform.widgetHost, 'listWidgetIds').mockRejectedValueOnce(new Error('Binder call failed'));

  expect(await getIdsAfterStart(platform, createWidget(null))).toEqual({ storedId: 100, allocatedIds: [100] });
});
