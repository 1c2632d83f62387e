import { expect, type Page } from '@playwright/test';
import { doubleTap } from '../support/doubleTap';
import { test } from '../support/fixtures';
import { enterText, openTab, pressButton, reloadPreview } from '../support/previewActions';

const BUDGET_WARNING = "You've used 85% of January's budget";

async function expectStepsAndPoints(page: Page): Promise<void> {
  await expect(page.getByText('8,432', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Blessing points today: 8')).toBeVisible();
}

async function openProfilePage(page: Page): Promise<void> {
  await pressButton(page, 'Get started');
  await pressButton(page, 'Connect health data');
  await pressButton(page, 'Allow motion access');
}

test.beforeEach(({ openApp }) => openApp({}));

test('a double tap on "Skip for now" skips one page', async ({ page }) => {
  await pressButton(page, 'Get started');

  await doubleTap(page.getByRole('button', { name: 'Skip for now' }));

  await expect(page.getByLabel('Page 3 of 4')).toBeVisible();
});

test("a new user's steps, points and budget warning survive a reload", async ({ page }) => {
  await openProfilePage(page);
  await pressButton(page, 'Start walking');
  await expectStepsAndPoints(page);
  await openTab(page, 'Ledger');
  await pressButton(page, 'Budget');
  await enterText(page, 'Monthly limit', '1000');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add expense');
  await enterText(page, 'Amount', '850');
  await pressButton(page, 'Save');
  await expect(page.getByText(BUDGET_WARNING)).toBeVisible();

  await reloadPreview(page);

  await expectStepsAndPoints(page);
  await openTab(page, 'Ledger');
  await expect(page.getByText(BUDGET_WARNING)).toBeVisible();
  await expect(page.getByText('$150.00 remaining')).toBeVisible();
});

test('the goal and weight from first launch survive a reload', async ({ page }) => {
  await openProfilePage(page);
  await enterText(page, 'Daily step goal', '7,500');
  await enterText(page, 'Body weight', '62.5');
  await pressButton(page, 'Start walking');
  await page.getByRole('tab', { name: 'Steps' }).waitFor();

  await reloadPreview(page);

  await expect(page.getByText('of 7,500 steps')).toBeVisible();
  await pressButton(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Body weight, 62.5 kg' })).toBeVisible();
});
