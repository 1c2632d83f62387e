import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { getGarmentPath, providePhotos } from '../support/photoActions';
import { enterText, openTab, pressButton, reloadPreview } from '../support/previewActions';

async function createPngFile(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    size => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  const buffer = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Wardrobe');
  await pressButton(page, 'Add item');
});

test('a 3,000 × 4,000 photo survives a reload at 960 × 1,280', async ({ page }) => {
  await providePhotos(page, /^Choose from library/, [await createPngFile(page, 3_000, 4_000)]);
  await enterText(page, 'Name', 'Raincoat');
  await pressButton(page, 'Save');
  await expect(page.getByText('1 item')).toBeVisible();

  await reloadPreview(page);
  await openTab(page, 'Wardrobe');
  await pressButton(page, /^Raincoat/);

  const photo = page.getByRole('img', { name: 'Photo of Raincoat' });
  await expect(photo).toHaveJSProperty('naturalWidth', 960);
  await expect(photo).toHaveJSProperty('naturalHeight', 1_280);
});

test('an unreadable file is reported, and the other photo opens its form', async ({ page }) => {
  const textFile = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('notes') };
  await providePhotos(page, /^Choose from library/, [textFile, await createPngFile(page, 30, 40)]);

  await expect(page.getByText("Couldn't read 1 of the 2 photos.")).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'New item', exact: true })).toBeVisible();
});

test('dragging the slider to its start sets warmth 1', async ({ page }) => {
  await providePhotos(page, /^Choose from library/, [getGarmentPath('white-tee')]);
  const slider = page.getByRole('slider', { name: 'Warmth' });
  await slider.dragTo(slider, { targetPosition: { x: 2, y: 10 } });

  await expect(page.getByText('1 · Very light')).toBeVisible();
});
