import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { chooseFiles } from '../support/fileActions';
import { test } from '../support/fixtures';
import { getGarmentPath } from '../support/getGarmentPath';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  READ_STATES,
  setReadMode,
  skipToast,
} from '../support/previewActions';

test('grid and filters', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Wardrobe');
  await captureScreen(page, 'wardrobe-grid-full');
  await scrollToEnd(page);
  await captureScreen(page, 'wardrobe-grid-end');
  await pressButton(page, 'Sort');
  await captureScreen(page, 'wardrobe-grid-sort');
  await pressControl(page, 'radio', 'Least worn first');
  await captureScreen(page, 'wardrobe-grid-least-worn');
  await pressButton(page, 'Season');
  await captureScreen(page, 'wardrobe-grid-filter');
  await pressControl(page, 'radio', 'All-season');
  await pressButton(page, 'Type');
  await captureScreen(page, 'wardrobe-grid-type-filter');
  await pressControl(page, 'radio', 'Accessory');
  await captureScreen(page, 'wardrobe-grid-no-match');
});

test('suggestions and saved outfits', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Wardrobe');
  await pressButton(page, 'Suggest outfit');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'wardrobe-suggestion-full');
  await pressControl(page, 'radio', 'Summer');
  await pressButton(page, 'Save outfit');
  await pressButton(page, 'Mark worn');
  await captureScreen(page, 'wardrobe-suggestion-dress');
  await pressButton(page, 'Another');
  for (const tile of await page.getByRole('checkbox').all()) await tile.click();
  await pressButton(page, 'Another');
  await pressButton(page, 'Save outfit');
  await captureScreen(page, 'wardrobe-suggestion-restarted');
  await pressButton(page, 'Back');
  await pressButton(page, 'Suggest outfit');
  await pressButton(page, 'Save outfit');
  await skipToast(page, 'Outfit saved');
  await pressButton(page, 'Back');
  await pressButton(page, /^Chelsea boots/);
  await pressButton(page, 'Delete item');
  await captureScreen(page, 'wardrobe-detail-delete');
  await pressButton(page, 'Delete');
  await skipToast(page, 'Item deleted');
  await pressButton(page, 'Saved outfits');
  await captureScreen(page, 'wardrobe-saved-full');
  await page.getByRole('button', { name: 'Delete outfit' }).first().click();
  await captureScreen(page, 'wardrobe-saved-delete');
});

test('item detail and missing photos', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Wardrobe');
  await pressButton(page, /^Camel coat/);
  await captureScreen(page, 'wardrobe-detail-full');
  await scrollToEnd(page);
  await captureScreen(page, 'wardrobe-detail-end');
  await pressButton(page, 'Edit item');
  await captureScreen(page, 'wardrobe-form-edit');
  await pressButton(page, 'Replace photo');
  await captureScreen(page, 'wardrobe-source-replace');

  await openApp({ scenario: 'sample' });
  await page.evaluate(() => window.previewServices.fileSystem.removePath('/data/photos'));
  await openTab(page, 'Wardrobe');
  await captureScreen(page, 'wardrobe-grid-missing-photos');
  await pressButton(page, /^Camel coat/);
  await captureScreen(page, 'wardrobe-detail-missing-photo');
  await pressButton(page, /^Style it/);
  await captureScreen(page, 'wardrobe-suggestion-missing-photos');
});

test('adding the first item', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Wardrobe');
  await captureScreen(page, 'wardrobe-grid-empty');
  await pressButton(page, 'Add item');
  await captureScreen(page, 'wardrobe-source-full');
  await pressButton(page, /^Take a photo/);
  await captureScreen(page, 'wardrobe-camera-live');
  await chooseFiles(page, 'Take photo', [getGarmentPath('forest-sweater')]);
  await page.getByText('Use this photo?').waitFor();
  await captureScreen(page, 'wardrobe-camera-review');
  await pressButton(page, 'Use photo');
  await pressControl(page, 'checkbox', 'Winter');
  await pressControl(page, 'radio', 'Green');
  await scrollToEnd(page);
  await captureScreen(page, 'wardrobe-form-new');
  await enterText(page, 'Name', 'A name that is much too long');
  await pressButton(page, 'Save');
  await captureScreen(page, 'wardrobe-form-invalid');
  await enterText(page, 'Name', '');
  await pressButton(page, 'Save');
  await skipToast(page, 'Item saved');
  await pressButton(page, 'Saved outfits');
  await captureScreen(page, 'wardrobe-saved-empty');
  await pressButton(page, 'Suggest outfit');
  await captureScreen(page, 'wardrobe-suggestion-incomplete');
});

test('a series of photos that clash', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await page.evaluate(() => {
    window.previewServices.camera.permissionStatus = 'unavailable';
  });
  await openTab(page, 'Wardrobe');
  await pressButton(page, 'Add item');
  await pressButton(page, /^Take a photo/);
  await captureScreen(page, 'wardrobe-camera-unavailable');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await captureScreen(page, 'wardrobe-source-loading');
  await (await fileChooser).setFiles(['linen-dress', 'chelsea-boots'].map(getGarmentPath));
  await pressControl(page, 'radio', 'Dress');
  await captureScreen(page, 'wardrobe-form-series');
  await pressButton(page, 'Save');
  await page.getByText('New item 2 of 2').waitFor();
  await captureScreen(page, 'wardrobe-form-series-end');
  await pressControl(page, 'radio', 'Shoes');
  await pressControl(page, 'radio', 'Formal');
  await pressButton(page, 'Save');
  await page.getByText('2 items').waitFor();
  await skipToast(page, 'Item saved');
  await pressButton(page, /^Black dress/);
  await pressButton(page, /^Style it/);
  await captureScreen(page, 'wardrobe-suggestion-clash');
});

test('denied access', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', cameraPermission: 'denied' });
  await page.evaluate(() => {
    window.previewServices.photoPicker.photosToPick = 'denied';
  });
  await openTab(page, 'Wardrobe');
  await pressButton(page, 'Add item');
  await pressButton(page, /^Take a photo/);
  await captureScreen(page, 'wardrobe-camera-denied');
  await pressButton(page, 'Choose from library');
  await captureScreen(page, 'wardrobe-source-denied');
});

test('extreme values', async ({ page, openApp }) => {
  await openApp({ scenario: 'extreme' });
  await openTab(page, 'Wardrobe');
  await captureScreen(page, 'wardrobe-grid-extreme');
  await pressButton(page, 'Suggest outfit');
  await scrollToEnd(page);
  await captureScreen(page, 'wardrobe-suggestion-extreme');
  await pressButton(page, 'Back');
  await pressButton(page, 'Saved outfits');
  await captureScreen(page, 'wardrobe-saved-extreme');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Waterproof' }).first().click();
  await captureScreen(page, 'wardrobe-detail-extreme');
  await scrollToEnd(page);
  await captureScreen(page, 'wardrobe-detail-extreme-end');
  await pressButton(page, 'Edit item');
  await captureScreen(page, 'wardrobe-form-extreme');
});

for (const [readMode, stateName] of READ_STATES) {
  test(`${stateName} states`, async ({ page, openApp }) => {
    await openApp({ scenario: 'sample' });
    await openTab(page, 'Wardrobe');
    await page.getByText('Camel coat').waitFor();
    await setReadMode(page, readMode);
    for (const [buttonName, screenName] of [
      ['Suggest outfit', 'suggestion'],
      ['Saved outfits', 'saved'],
      [/^Camel coat/, 'detail'],
    ] as const) {
      await pressButton(page, buttonName);
      await captureScreen(page, `wardrobe-${screenName}-${stateName}`);
      await pressButton(page, 'Back');
    }

    await openApp({ scenario: 'empty' });
    await setReadMode(page, readMode);
    await openTab(page, 'Wardrobe');
    await captureScreen(page, `wardrobe-grid-${stateName}`);
  });
}
