import { expect, test } from '@playwright/test';

import { openDock } from './appActions';
import { getCenter, performSwipe } from './touchInput';

test.use({ viewport: { width: 900, height: 840 } });

test('a swipe down starts voice control, which recognizes a phrase typed into the simulator', async ({ page }) => {
  await openDock(page, '/');
  await page.getByText('Voice', { exact: true }).click();
  await performSwipe(page, await getCenter(page.getByRole('button', { name: 'Empty button 1' })), 0, 300);
  await page.getByText('Listening…').waitFor();

  await page.getByLabel('Phrase').fill('keep left');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Not understood')).toBeVisible();
});
