import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 900, height: 840 } });

test('a swipe down starts voice control, which hears a phrase typed into the simulator', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Voice', { exact: true }).click();
  const topButton = page.getByRole('button', { name: 'Empty button 1' });
  await topButton.dragTo(page.getByRole('button', { name: 'Empty button 5' }), { steps: 8 });
  await page.getByText('Listening…').waitFor();

  await page.getByLabel('Phrase').fill('keep left');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Not understood')).toBeVisible();
});
