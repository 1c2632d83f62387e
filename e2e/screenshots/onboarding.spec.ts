import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { enterText, pressButton } from '../support/previewActions';

test('first launch', async ({ page, openApp }) => {
  await openApp({ scenario: 'first-launch' });
  await captureScreen(page, 'onboarding-1-welcome');
  await pressButton(page, 'Get started');
  await captureScreen(page, 'onboarding-2-health');
  await pressButton(page, 'Connect health data');
  await captureScreen(page, 'onboarding-3-motion');
  await pressButton(page, 'Allow motion access');
  await captureScreen(page, 'onboarding-4-profile');
  await enterText(page, 'Daily step goal', '50');
  await enterText(page, 'Body weight', '600');
  await pressButton(page, 'Start walking');
  await scrollToEnd(page);
  await captureScreen(page, 'onboarding-4-profile-invalid');
});

test('first launch without a health store', async ({ page, openApp }) => {
  await openApp({ scenario: 'first-launch' });
  await page.evaluate(() => {
    const { appVisibility, healthStore } = window.previewServices;
    healthStore.availability = 'unsupported';
    appVisibility.setForeground(false);
    appVisibility.setForeground(true);
  });
  await pressButton(page, 'Get started');
  await captureScreen(page, 'onboarding-2-health-unavailable');
});
