import { expect } from '@playwright/test';
import { scrollToEnd } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { enterText, pressButton, reloadPreview } from '../support/previewActions';
import { emitRun, startWorkout } from '../support/workoutActions';

test('a run returns paused after a reload, and can be finished and saved', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'empty' });
  await startWorkout(page, 'Running');
  await emitRun(page, 300, 3);
  await reloadPreview(page);

  await pressButton(page, 'Return to workout: Running, Paused');
  await expect(page.getByText(/^05:\d\d$/).filter({ visible: true })).toHaveCount(1);
  await pressButton(page, 'Finish');
  await enterText(page, 'Note', 'Windy');
  await pressButton(page, 'Save');
  await pressButton(page, /^Running, Today · 5 min/);
  await expect(page.getByText('Windy')).toBeVisible();
});

test('the last row of a tab scrolls clear of the workout bar', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp({ scenario: 'sample' });
  await startWorkout(page, 'Walking');
  await pressButton(page, 'Minimise');
  await scrollToEnd(page);

  const rowBottom = await page
    .getByRole('button', { name: /kcal$/ })
    .last()
    .evaluate(row => row.getBoundingClientRect().bottom);
  const barTop = await page
    .getByRole('button', { name: /^Return to workout/ })
    .evaluate(bar => bar.getBoundingClientRect().top);
  expect(rowBottom).toBeLessThan(barTop);
});
