import { expect, test } from '@playwright/test';

import { openDock, pressButton, selectMenuItem } from './appActions';

/** A 360 × 800 dp phone in landscape, without its system bars. */
test.use({ viewport: { width: 752, height: 336 } });

test.beforeEach(async ({ page }) => {
  await openDock(page);
});

test('the menu shows its last item without scrolling', async ({ page }) => {
  await pressButton(page, 'Menu');

  await expect(page.getByRole('menuitem', { name: 'Exit' })).toBeInViewport({ ratio: 1 });
});

test('the longest choice dialog shows its last choice without scrolling', async ({ page }) => {
  await selectMenuItem(page, 'Settings');

  await pressButton(page, 'Place names');

  await expect(page.getByRole('radio', { name: 'Português' })).toBeInViewport({ ratio: 1 });
});

test('a date on a narrow button has no year', async ({ page }) => {
  await pressButton(page, 'Empty button 1');
  await pressButton(page, 'Date');
  await selectMenuItem(page, 'Settings');
  await pressButton(page, 'Buttons per page');

  await page.getByRole('radio', { name: '16' }).click();
  await pressButton(page, /^Back$/);

  await expect(page.getByText('08.01.', { exact: true })).toBeVisible();
});

test('a date on a narrow button follows the date style', async ({ page }) => {
  await page.evaluate(() => window.preview.services.settings.updateSettings({ buttonsPerPage: 16, dateStyle: 'us' }));

  await pressButton(page, /^Empty button 1$/);
  await pressButton(page, 'Date');

  await expect(page.getByText('01/08', { exact: true })).toBeVisible();
});

test('the Cockpit has larger captions on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await selectMenuItem(page, 'Cockpit');

  await expect(page.getByText('Altitude')).toHaveCSS('font-size', '40px');
});
