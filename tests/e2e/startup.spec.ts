import { expect, test } from '@playwright/test';

test('shows the Dock without an uncaught error', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByLabel('Menu', { exact: true })).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});
