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
  await pressButton(page, /^Export/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: /^Download/ }).click(),
  ]);
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await page.getByLabel('File to import').setInputFiles(await download.path());
  await openBackupScreen(page);
  await pressButton(page, /^Import/);
  await pressButton(page, 'Replace my setup');
  await expect(page.getByText('Backup imported')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Play/Pause' })).toBeVisible();
});
