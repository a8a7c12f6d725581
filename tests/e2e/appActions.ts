import type { Page } from '@playwright/test';

const START_TIME = '2027-01-08T14:05:00';

/** Opens the Dock on a first start, with location access. The page's clock runs on from `START_TIME`. */
export async function openDock(page: Page, url = '/?panel=off') {
  await page.clock.install({ time: START_TIME });
  await page.goto(url);
  await pressButton(page, 'Continue');
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).tap();
}

export async function selectMenuItem(page: Page, name: string) {
  await pressButton(page, /^Menu$/);
  await page.getByRole('menuitem', { name }).tap();
}
