import { expect, type Locator, type Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { pressButton, reloadPreview } from '../support/previewActions';

function getLatestRow(page: Page): Locator {
  return page.getByRole('button', { name: /Feeling great, Today/ });
}

/** Swipes `row` with touch events, slowly enough that only `distance` decides the result. */
async function swipeLeft(row: Locator, distance: number): Promise<void> {
  await row.hover();
  const start = await row.evaluate(element => {
    const { right, top } = element.getBoundingClientRect();
    return { x: right - 20, y: top + 20 };
  });
  const page = row.page();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let offset = 10; offset <= distance; offset += 10) {
    const touchPoints = [{ x: start.x - offset, y: start.y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await page.waitForTimeout(30);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, 'Readings history');
});

test('a swiped reading stays deleted after a reload', async ({ page }) => {
  await swipeLeft(getLatestRow(page), 200);
  await expect(page.getByText('Reading deleted')).toBeVisible();

  await reloadPreview(page);

  await expect(page.getByText(/^Yesterday, /)).toBeVisible();
});

test('Undo restores a swiped reading', async ({ page }) => {
  await swipeLeft(getLatestRow(page), 200);
  await expect(getLatestRow(page)).toBeHidden();

  await pressButton(page, 'Undo');

  await expect(getLatestRow(page)).toBeInViewport({ ratio: 0.99 });
});

test('a short swipe keeps the reading', async ({ page }) => {
  await swipeLeft(getLatestRow(page), 50);

  await expect(getLatestRow(page)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('Reading deleted')).toBeHidden();
});
