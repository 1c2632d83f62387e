import { expect, type Page } from '@playwright/test';
import { scrollToEnd } from '../support/captureScreen';
import { chooseFiles } from '../support/fileActions';
import { test } from '../support/fixtures';
import { getGarmentPath } from '../support/getGarmentPath';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  reloadPreview,
} from '../support/previewActions';

async function createPngFile(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    size => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  const buffer = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

async function sortByLeastWorn(page: Page): Promise<void> {
  await pressButton(page, 'Sort');
  await pressControl(page, 'radio', 'Least worn first');
}

test.describe('adding an item', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ scenario: 'empty' });
    await openTab(page, 'Wardrobe');
    await pressButton(page, 'Add item');
  });

  test('a 3,000 × 4,000 photo survives a reload at 960 × 1,280', async ({ page }) => {
    await chooseFiles(page, /^Choose from library/, [await createPngFile(page, 3_000, 4_000)]);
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
    await chooseFiles(page, /^Choose from library/, [textFile, await createPngFile(page, 30, 40)]);

    await expect(page.getByText("Couldn't read 1 of the 2 photos.")).toBeVisible();
    await expect(page.getByRole('dialog', { name: 'New item', exact: true })).toBeVisible();
  });

  test('Save opens the next form with its name focused', async ({ page }) => {
    const photos = ['white-tee', 'coral-tee'].map(getGarmentPath);
    await chooseFiles(page, /^Choose from library/, photos);
    await pressButton(page, 'Save');

    const nextForm = page.getByRole('dialog', { name: 'New item 2 of 2' });
    await expect(nextForm.getByRole('textbox', { name: 'Name' })).toBeFocused();
  });

  test('the detail shows a tall photo uncropped', async ({ page }) => {
    await chooseFiles(page, /^Choose from library/, [await createPngFile(page, 300, 600)]);
    await pressButton(page, 'Save');
    await pressButton(page, /^Black top/);

    const photo = page.getByRole('img', { name: 'Photo of Black top' });
    const getAspectRatio = () => photo.evaluate(image => image.clientWidth / image.clientHeight);
    await expect.poll(getAspectRatio).toBeCloseTo(0.5);
  });

  test('dragging the slider to its start sets warmth 1', async ({ page }) => {
    await chooseFiles(page, /^Choose from library/, [getGarmentPath('white-tee')]);
    const slider = page.getByRole('slider', { name: 'Warmth' });
    await slider.dragTo(slider, { targetPosition: { x: 2, y: 10 } });

    await expect(page.getByText('1 · Very light')).toBeVisible();
  });
});

test('rows of unequal height do not overlap after sorting', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ scenario: 'extreme' });
  await openTab(page, 'Wardrobe');
  await sortByLeastWorn(page);

  const tiles = page.getByRole('button', { name: 'Waterproof' });
  const getTileEdge = (index: number, edge: 'top' | 'bottom') =>
    tiles.nth(index).evaluate((tile, name) => tile.getBoundingClientRect()[name], edge);
  await expect(tiles.first()).toContainText('Not worn yet');
  await expect
    .poll(async () => (await getTileEdge(4, 'top')) - (await getTileEdge(1, 'bottom')))
    .toBeGreaterThan(0);
});

test('sorting scrolls the grid back to its start', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Wardrobe');
  const firstCard = page.getByText('Dress for winter');
  await firstCard.waitFor();
  await scrollToEnd(page);
  await expect(firstCard).not.toBeInViewport();
  await sortByLeastWorn(page);

  await expect(firstCard).toBeInViewport();
});
