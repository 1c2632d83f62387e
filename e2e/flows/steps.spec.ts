import { expect } from '@playwright/test';
import { tapChartBar } from '../support/chartActions';
import { test } from '../support/fixtures';
import { pressButton, reloadPreview } from '../support/previewActions';

test('live steps and their points survive a reload', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', stepCount: 8_432 });
  await expect(page.getByText('+8 today')).toBeVisible();
  await page.waitForFunction(() => window.previewServices.pedometer.listeners.listenerCount > 0);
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

test('a calendar day is at least 44 by 44 points in a narrow window', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await pressButton(page, /^Blessings/);
  const dayCell = page.getByRole('radio', { name: /^Thursday 21 January/ });
  const measureShorterSide = () =>
    dayCell.evaluate(element => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height);
    });

  for (const width of [360, 352, 320]) {
    await page.setViewportSize({ width, height: 640 });
    await expect.poll(measureShorterSide, `at width ${width}`).toBeGreaterThanOrEqual(44);
  }
});
