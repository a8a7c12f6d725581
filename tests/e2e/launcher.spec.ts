import { expect, test } from '@playwright/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/?panel=off');
  await page.getByRole('button', { name: 'Continue' }).tap();
});

test('an assigned button is still there after a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Empty button 1' }).click();
  await page.getByRole('button', { name: 'App', exact: true }).click();
  await page.getByRole('button', { name: 'Calculator' }).click();
  await page.getByRole('button', { name: 'Menu' }).waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Calculator' })).toBeVisible();
});
