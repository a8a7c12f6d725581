import { expect, test } from '@playwright/test';

import { openDock, pressButton } from './appActions';

test('a phone-sized window shows the opened simulator panel together with the whole Dock', async ({ page }) => {
  await openDock(page, '/');

  await page.getByText('Simulator').tap();

  await expect(page.getByRole('button', { name: 'Reinstall' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Empty button 1' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Empty button 8' })).toBeInViewport();
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test.beforeEach(({ page }) => openDock(page, '/'));

  test('a modal covers only the phone', async ({ page }) => {
    await pressButton(page, /^Menu$/);

    expect(await page.getByRole('dialog').boundingBox()).toEqual({ x: 288, y: 16, width: 360, height: 688 });
  });

  test('Reinstall keeps the Pro purchase', async ({ page }) => {
    await pressButton(page, 'Empty button 1');
    await pressButton(page, 'Widget');
    await pressButton(page, 'Buy for');
    await pressButton(page, 'Choose a widget');

    await pressButton(page, 'Reinstall');
    await pressButton(page, 'Continue');
    await page.getByText('Google Play and ads').tap();

    await expect(page.getByText('pro_unlock: purchased')).toBeVisible();
  });
});
