import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 920 } });

test('the panel of a wide window controls the app in the phone frame', async ({ page }) => {
  await page.goto('/');
  const app = page.getByTitle('Cloverpace').contentFrame();
  await expect(app.getByRole('heading').first()).toBeVisible({ timeout: 120_000 });
  await page.getByRole('button', { name: 'empty' }).click();
  await expect(app.getByText('8,432').first()).toBeVisible({ timeout: 120_000 });
  await expect
    .poll(() =>
      app.locator('body').evaluate(() => window.previewServices.pedometer.listeners.listenerCount),
    )
    .toBeGreaterThan(0);

  await page.getByRole('button', { name: 'Walk 1,000 steps' }).click();

  await expect(app.getByText('9,432').first()).toBeVisible();
});
