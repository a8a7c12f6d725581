import { expect, test, type Page } from '@playwright/test';

import { openDock } from './appActions';
import { getCenter, performSwipe, startTouch } from './touchInput';

const INITIAL_STATE = { screenKind: 'dock', pageIndex: 0, slots: { time: '0/1', date: '1/2' } };

/** Returns everything that a gesture on the Time button can change. */
function getDockState(page: Page) {
  return page.evaluate(() => {
    const { buttons, navigation } = window.preview.services;
    const { screenKind, pageIndex } = navigation.store.getState();
    const slotEntries = buttons.store
      .getState()
      .buttons.map((button) => [button.action.type, `${button.pageIndex}/${button.slotIndex}`]);
    return { screenKind, pageIndex, slots: Object.fromEntries(slotEntries) };
  });
}

function getLabelCenter(page: Page) {
  return getCenter(page.getByText('Time', { exact: true }));
}

test.beforeEach(async ({ page }) => {
  await openDock(page);
  await page.evaluate(async () => {
    const { buttons, settings } = window.preview.services;
    await settings.updateSettings({ pageCount: 2 });
    await buttons.assignButton({ pageIndex: 0, slotIndex: 1 }, { type: 'time' });
    await buttons.assignButton({ pageIndex: 1, slotIndex: 2 }, { type: 'date' });
  });
});

test('a button dragged onto the next page is still swapped after a reload', async ({ page }) => {
  const thirdSlotCenter = await getCenter(page.getByRole('button', { name: 'Empty button 3' }));
  const touch = await startTouch(page, await getLabelCenter(page));
  await page.getByTestId('drop-target').waitFor();
  await touch.moveTo({ x: 352, y: 300 });
  await page.getByRole('button', { name: 'Date' }).waitFor();
  await touch.moveTo(thirdSlotCenter);
  await touch.endTouch();
  await page.getByTestId('drop-target').waitFor({ state: 'detached' });

  await page.reload();

  await expect(page.getByRole('button', { name: 'Date' })).toBeInViewport();
  expect((await getDockState(page)).slots).toEqual({ time: '1/2', date: '0/1' });
});

test('a drag that the system cancels changes nothing', async ({ page }) => {
  const touch = await startTouch(page, await getLabelCenter(page));
  await page.getByTestId('drop-target').waitFor();
  await touch.moveBy(-180, 0);

  await touch.cancelTouch();

  await expect(page.getByTestId('drop-target')).toHaveCount(0);
  expect(await getDockState(page)).toEqual(INITIAL_STATE);
});

test('a tap on the label only presses the button', async ({ page }) => {
  const { x, y } = await getLabelCenter(page);

  await page.touchscreen.tap(x, y);

  await expect.poll(() => getDockState(page)).toEqual({ ...INITIAL_STATE, screenKind: 'cockpit' });
});

test('a swipe from the label only turns the page', async ({ page }) => {
  await performSwipe(page, await getLabelCenter(page), -250, 0);

  await expect.poll(() => getDockState(page)).toEqual({ ...INITIAL_STATE, pageIndex: 1 });
});

test('a swipe that passes exactly the 15 px touch slop starts no drag', async ({ page }) => {
  const { y } = await getLabelCenter(page);

  await performSwipe(page, { x: 300, y }, -150, 0);

  await expect.poll(() => getDockState(page)).toEqual({ ...INITIAL_STATE, pageIndex: 1 });
});

test('a slanted swipe down from the label only starts voice control', async ({ page }) => {
  await performSwipe(page, await getLabelCenter(page), -150, 300);

  await expect(page.getByRole('button', { name: /^Stop/ })).toBeVisible();
  expect(await getDockState(page)).toEqual(INITIAL_STATE);
});

test('a long press above the label only opens the editor, even if the finger then moves', async ({ page }) => {
  const touch = await startTouch(page, await getCenter(page.getByText(/\d:\d\d/)));
  await page.getByRole('textbox', { name: 'Label' }).waitFor();

  await touch.moveBy(-250, 0);
  await touch.endTouch();

  expect(await getDockState(page)).toEqual({ ...INITIAL_STATE, screenKind: 'setup' });
});
