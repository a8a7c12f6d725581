import { expect, test, type Page } from '@playwright/test';

import { pressButton, selectMenuItem } from './appActions';

async function openBackupScreen(page: Page) {
  await selectMenuItem(page, 'Settings');
  await pressButton(page, /^Backup/);
}

test('a downloaded backup restores a button after the data is cleared', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('permissions', JSON.stringify({ location: 'granted' })));
  await page.goto('/');
  await pressButton(page, 'Empty button 1');
  await pressButton(page, 'Play/Pause');
  await openBackupScreen(page);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^Export/)]);
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await openBackupScreen(page);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, /^Import/)]);
  await fileChooser.setFiles(await download.path());
  await pressButton(page, 'Replace my setup');
  await expect(page.getByText('Backup imported')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Play/Pause' })).toBeVisible();
});
