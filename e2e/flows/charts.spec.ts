import { expect } from '@playwright/test';
import { getChartSelector, tapChartBar } from '../support/chartActions';
import { dragMouse } from '../support/dragMouse';
import { test } from '../support/fixtures';
import { openTab } from '../support/previewActions';

const DAY_COUNT = 31;

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Ledger');
});

test('a drag from the middle of a bar chart selects the bar under the pointer', async ({
  page,
}) => {
  const selector = getChartSelector(page);
  const barWidth = (await selector.evaluate(element => element.clientWidth)) / DAY_COUNT;

  await dragMouse(selector, { deltaX: -4 * barWidth });

  await expect(page.getByText(/^12 January: /)).toBeVisible();
});

test('a tap on a future day selects today', async ({ page }) => {
  await tapChartBar(page, 23, DAY_COUNT);

  await expect(page.getByText(/^21 January: /)).toBeVisible();
});

test('a second tap on a bar clears the selection', async ({ page }) => {
  await tapChartBar(page, 12, DAY_COUNT);
  await expect(page.getByText(/^12 January: /)).toBeVisible();

  await tapChartBar(page, 12, DAY_COUNT);

  await expect(page.getByText(/^12 January: /)).toBeHidden();
});
