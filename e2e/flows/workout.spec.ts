import { expect } from '@playwright/test';
import { scrollToEnd } from '../support/captureScreen';
import { doubleTap } from '../support/doubleTap';
import { test } from '../support/fixtures';
import { readRect } from '../support/geometry';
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

test('a double tap on Finish does not press Discard', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await startWorkout(page, 'Running');
  await emitRun(page, 300, 3);

  await doubleTap(page.getByRole('button', { name: 'Finish' }));
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Running, Today/ })).toBeVisible();
});

test('the last row of a tab scrolls clear of the workout bar', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp({ scenario: 'sample' });
  await startWorkout(page, 'Walking');
  await pressButton(page, 'Minimise');
  const lastRow = page.getByRole('button', { name: /kcal$/ }).last();
  const workoutBar = page.getByRole('button', { name: /^Return to workout/ });

  // The content's padding follows the bar's measured height, one layout later.
  await expect(async () => {
    await scrollToEnd(page);
    const { bottom: rowBottom } = await readRect(lastRow);
    const { top: barTop } = await readRect(workoutBar);
    expect(rowBottom).toBeLessThan(barTop);
  }).toPass({ timeout: 20_000 });
});
