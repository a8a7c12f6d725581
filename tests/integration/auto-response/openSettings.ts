import { renderApp } from '../../support/renderApp';
import type { TestSetup } from '../../support/startTestServices';
import { pressRow, selectMenuItem } from '../../support/userActions';

export async function openSettings(setup: TestSetup = {}) {
  const { platform, services } = await renderApp(setup);
  await selectMenuItem('Settings');
  return { platform, getSettings: services.settings.store.getState };
}

export async function openSettingsRow(rowTitle: string, setup: TestSetup = {}) {
  const app = await openSettings(setup);
  await pressRow(rowTitle);
  return app;
}
