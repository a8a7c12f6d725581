import { PLAYER_PROVIDER } from '../../../dev/fakes/createFakeWidgetHost';
import { createBackupText, exportText, importText } from '../../support/backups';
import { createWidget, startCheckedServices, startProServices } from '../../support/pro';
import { createRestartedPlatform } from '../../support/startTestServices';

async function readWidgetState({ platform, services }) {
  await jest.advanceTimersByTimeAsync(0);
  return {
    widgetIds: services.buttons.store.getState().buttons.map(({ action }) => action.widgetId),
    bindings: platform.widgetHost.store.getState().bindings,
  };
}

async function exportProSetup() {
  return exportText(await startProServices({ buttons: [createWidget(7)] }));
}

test('binds an imported widget under a new id where Android allows it', async () => {
  const text = await exportProSetup();
  const app = await startProServices();
  app.platform.widgetHost.store.setState({ isAlwaysAllowed: true });

  await importText(app, text);

  expect(await readWidgetState(app)).toEqual({ widgetIds: [100], bindings: { 100: PLAYER_PROVIDER.componentName } });
});

test('the backup of a Pro user does not grant Pro', async () => {
  const text = await exportProSetup();
  const app = await startCheckedServices();

  await importText(app, text);

  expect(app.getProStatus()).toBe('free');
});

test('an undo after a restart restores a widget that is still bound', async () => {
  const app = await startProServices({ buttons: [createWidget(7)] });
  await importText(app, createBackupText());
  const restartedApp = await startCheckedServices({ platform: createRestartedPlatform(app.platform) });

  await restartedApp.services.backups.undoImport();

  expect(await readWidgetState(restartedApp)).toEqual({
    widgetIds: [7],
    bindings: { 7: PLAYER_PROVIDER.componentName },
  });
});
