import { expect } from '@playwright/test';
import { tapChartBar } from '../support/chartActions';
import { test } from '../support/fixtures';
import { reloadPreview } from '../support/previewActions';

test('live steps and their points survive a reload', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', stepCount: 8_432 });
  await expect(page.getByText('+8 today')).toBeVisible();
  await page.evaluate(() => window.previewServices.pedometer.emitSteps(600));
  await expect(page.getByText('+9 today')).toBeVisible();

  await reloadPreview(page);
  await expect(page.getByText('9,032', { exact: true })).toBeVisible();
  await expect(page.getByText('+9 today')).toBeVisible();
});

test('tapping a bar shows its value', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await tapChartBar(page, 6, 7);
  await expect(page.getByText('Wed 20 Jan: 10,610 steps, goal met')).toBeInViewport({ ratio: 1 });
});
