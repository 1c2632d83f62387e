import { expect, type Locator } from '@playwright/test';
import { test } from '../support/fixtures';
import { pressButton } from '../support/previewActions';

function getCenterX(locator: Locator): Promise<number> {
  return locator.evaluate(element => {
    const { x, width } = element.getBoundingClientRect();
    return Math.round(x + width / 2);
  });
}

test('the title of a pushed screen is centered in a window of 390 points', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'empty' });

  await pressButton(page, 'Settings');

  await expect.poll(() => getCenterX(page.getByRole('heading', { name: 'Settings' }))).toBe(195);
});
