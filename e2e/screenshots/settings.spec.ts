import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { enterText, pressButton } from '../support/previewActions';

test('Settings and its sheets', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-main-default');
  await pressButton(page, /^Stride length/);
  await captureScreen(page, 'settings-stride-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /^Currency symbol/);
  await captureScreen(page, 'settings-currency-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /^Seasons/);
  await captureScreen(page, 'settings-seasons-sheet');
  await pressButton(page, 'Close');
  await scrollToEnd(page);
  await captureScreen(page, 'settings-main-scrolled');
  await pressButton(page, /^Body weight/);
  await enterText(page, 'Body weight in kg', '600');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-weight-sheet-invalid');
});

test('Settings with the longest values and a failed write', async ({ page, openApp }) => {
  await openApp({ scenario: 'extreme' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Currency symbol/);
  await enterText(page, 'Symbol', 'F CFA');
  await page.evaluate(() => window.previewServices.database.failNextWrite());
  await pressButton(page, 'Save');
  await page.getByText("Couldn't save").waitFor();
  await captureScreen(page, 'settings-currency-sheet-error');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Currency symbol, F CFA' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-main-extreme');
});

test('Permissions and About', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', healthPermission: 'denied' });
  await page.evaluate(() => {
    window.previewServices.locationSource.permissionStatus = 'undetermined';
    window.previewServices.camera.permissionStatus = 'unavailable';
  });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Permissions');
  await captureScreen(page, 'settings-permissions-mixed');
  await scrollToEnd(page);
  await captureScreen(page, 'settings-permissions-scrolled');
  await pressButton(page, 'Back');
  await pressButton(page, 'About');
  await captureScreen(page, 'settings-about-default');
  await scrollToEnd(page);
  await captureScreen(page, 'settings-about-scrolled');
});

test('Permissions with a pending and a failed read', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await pressButton(page, 'Settings');
  await page.evaluate(() => {
    const { locationSource, pedometer } = window.previewServices;
    pedometer.getPermission = () => Promise.reject(new Error('Status unavailable'));
    locationSource.getPermission = () => new Promise(() => {});
  });
  await pressButton(page, 'Permissions');
  await page.getByLabel('Location: Checking…').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-permissions-loading-error');
});
