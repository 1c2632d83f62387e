import { expect } from '@playwright/test';
import { scrollToEnd } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { enterText, openTab, pressButton, reloadPreview } from '../support/previewActions';

test('a saved goal survives a reload', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Health');
  await pressButton(page, /^Steps today/);
  await enterText(page, 'Steps per day', '9500');
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Steps today: 8,432 of 9,500')).toBeVisible();

  await reloadPreview(page);
  await openTab(page, 'Health');

  await expect(page.getByLabel('Steps today: 8,432 of 9,500')).toBeVisible();
});

test('a press on the title of a switch row toggles the switch', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Health');
  await pressButton(page, /^Workouts this week/);

  await page.getByText('Track this goal').click();

  await expect(page.getByRole('switch', { name: 'Track this goal' })).not.toBeChecked();
});

test('scrolling the reports list loads the oldest report', async ({ page, openApp }) => {
  await openApp({ scenario: 'baseline' });
  await openTab(page, 'Health');
  await pressButton(page, 'See all reports');

  await expect(async () => {
    await scrollToEnd(page);
    await expect(page.getByText('19–25 January 2026')).toBeInViewport({ timeout: 1_000 });
  }).toPass();
});
