import { expect, test, type Page } from '@playwright/test';

async function openBackupScreen(page: Page) {
  await page.getByLabel('Menu', { exact: true }).click();
  await page.getByRole('menuitem', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Backup/ }).click();
}

test('a downloaded backup restores a button after the data is cleared', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('permissions', JSON.stringify({ location: 'granted' })));
  await page.goto('/');
  await page.getByRole('button', { name: 'Empty button 1' }).click();
  await page.getByRole('button', { name: 'Play/Pause' }).click();
  await openBackupScreen(page);
  await page.getByRole('button', { name: /^Export/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: /^Download/ }).click(),
  ]);
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await page.getByLabel('File to import').setInputFiles(await download.path());
  await openBackupScreen(page);
  await page.getByRole('button', { name: /^Import/ }).click();
  await page.getByRole('button', { name: 'Replace my setup' }).click();
  await expect(page.getByText('Backup imported')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Play/Pause' })).toBeVisible();
});
