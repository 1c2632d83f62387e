import { expect, type Page } from '@playwright/test';
import { dragMouse } from '../support/dragMouse';
import { test } from '../support/fixtures';
import { enterText, pressButton } from '../support/previewActions';

const getSheet = (page: Page) => page.getByRole('dialog', { name: 'Add reading' });

async function dragSheetDown(page: Page, deltaY: number): Promise<void> {
  await dragMouse(getSheet(page).getByRole('heading'), { deltaY });
}

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`with prefers-reduced-motion: ${reducedMotion}`, () => {
    test.beforeEach(async ({ page, openApp }) => {
      await page.emulateMedia({ reducedMotion });
      await openApp({ scenario: 'empty' });
      await pressButton(page, 'Add reading');
      await expect(getSheet(page)).toBeInViewport({ ratio: 0.999 });
      // hover waits until the sheet takes touches.
      await getSheet(page).hover();
    });

    test('a long drag closes a sheet', async ({ page }) => {
      await dragSheetDown(page, 150);

      await expect(getSheet(page)).toBeHidden();
    });

    test('a short drag returns a sheet to its position', async ({ page }) => {
      await dragSheetDown(page, 50);

      await expect(getSheet(page)).toBeInViewport({ ratio: 0.999 });
    });

    test('a press on the backdrop closes a sheet', async ({ page }) => {
      await page.mouse.click(195, 20);

      await expect(getSheet(page)).toBeHidden();
    });

    test('a changed sheet returns from a long drag after "Keep editing"', async ({ page }) => {
      await enterText(page, 'Temperature', '37.8');
      await dragSheetDown(page, 150);

      await pressButton(page, 'Keep editing');

      await expect(getSheet(page)).toBeInViewport({ ratio: 0.999 });
    });
  });
}
