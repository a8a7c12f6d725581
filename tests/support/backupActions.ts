import { chooseFile } from './backups';
import { advanceTime, renderApp } from './renderApp';
import type { TestSetup } from './startTestServices';
import { pressButton, pressRow, selectMenuItem } from './userActions';

export async function openBackupScreen() {
  await selectMenuItem('Settings');
  await pressRow('Backup');
}

/** Renders the app and picks a file with `text` on the Backup screen. */
export async function renderAndPickFile(text: string, setup: TestSetup = {}) {
  const app = await renderApp(setup);
  chooseFile(app.platform, text);
  await openBackupScreen();
  await pressRow('Import');
  await advanceTime(0);
  return app;
}

export async function confirmImport() {
  await pressButton('Replace my setup');
  await advanceTime(0);
}
