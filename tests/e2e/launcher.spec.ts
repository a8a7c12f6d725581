import { expect, test } from '@playwright/test';

import { openDock, pressButton } from './appActions';

test.beforeEach(async ({ page }) => {
  await openDock(page);
});

test('an assigned button is still there after a reload', async ({ page }) => {
  await pressButton(page, 'Empty button 1');
  await pressButton(page, /^App$/);
  await pressButton(page, 'Calculator');
  await page.getByRole('button', { name: 'Menu' }).waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Calculator' })).toBeVisible();
});
