import { expect, test } from '@playwright/test';

import { getCenter, startTouch } from './touchInput';

test.beforeEach(async ({ page }) => {
  await page.goto('/?panel=off');
  for (const name of ['Continue', 'Empty button 1', 'Widget', 'Buy for', 'Choose a widget', 'Player']) {
    await page.getByRole('button', { name }).tap();
  }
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
