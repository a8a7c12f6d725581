import { expect, test } from '@playwright/test';

import { openDock, pressButton } from './appActions';
import { getCenter, startTouch } from './touchInput';

test.beforeEach(async ({ page }) => {
  await openDock(page);
  await pressButton(page, 'Empty button 1');
  await pressButton(page, 'Widget');
  await pressButton(page, 'Buy for');
  await pressButton(page, 'Choose a widget');
  await pressButton(page, 'Player');
  await page.getByText('Player widget').waitFor();
});

test('a bought widget survives a reload and receives its own taps', async ({ page }) => {
  await page.reload();

  await page.getByText('Player widget').tap();

  await expect(page.getByText('Taps: 1')).toBeVisible();
});

test('holding a widget opens the editor', async ({ page }) => {
  await startTouch(page, await getCenter(page.getByText('Player widget')));

  await expect(page.getByRole('button', { name: 'Clear button' })).toBeVisible();
});
