import { expect, test, type Page } from '@playwright/test';

/** A 360 × 800 dp phone in landscape, without its system bars. */
test.use({ viewport: { width: 752, height: 336 } });

async function selectMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('menuitem', { name }).click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?panel=off');
  await page.getByRole('button', { name: 'Continue' }).click();
});

test('the menu shows its last item without scrolling', async ({ page }) => {
  await page.getByRole('button', { name: 'Menu' }).click();

  await expect(page.getByRole('menuitem', { name: 'Exit' })).toBeInViewport({ ratio: 1 });
});

test('the longest choice dialog shows its last choice without scrolling', async ({ page }) => {
  await selectMenuItem(page, 'Settings');

  await page.getByRole('button', { name: 'Place names' }).click();

  await expect(page.getByRole('radio', { name: 'Português' })).toBeInViewport({ ratio: 1 });
});

test('a date on a narrow button has no year', async ({ page }) => {
  await page.getByRole('button', { name: 'Empty button 1' }).click();
  await page.getByRole('button', { name: 'Date' }).click();
  await selectMenuItem(page, 'Settings');
  await page.getByRole('button', { name: 'Buttons per page' }).click();

  await page.getByRole('radio', { name: '16' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText(/^\d\d\.\d\d\.$/)).toBeVisible();
});

test('the Cockpit has larger captions on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await selectMenuItem(page, 'Cockpit');

  await expect(page.getByText('Altitude')).toHaveCSS('font-size', '40px');
});
