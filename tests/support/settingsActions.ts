import { renderApp } from './renderApp';
import type { TestSetup } from './startTestServices';
import { pressRow, selectMenuItem } from './userActions';

/** Renders the app and opens Settings. */
export async function renderSettings(setup: TestSetup = {}) {
  const { platform, services } = await renderApp(setup);
  await selectMenuItem('Settings');
  return { platform, services, getSettings: services.settings.store.getState };
}

/** Renders the app and opens the row of Settings titled `rowTitle`. */
export async function renderSettingsRow(rowTitle: string, setup: TestSetup = {}) {
  const app = await renderSettings(setup);
  await pressRow(rowTitle);
  return app;
}
