import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { enterText, pressButton, returnToForeground } from '../support/previewActions';

test('first launch', async ({ page, openApp }) => {
  await openApp({ scenario: 'first-launch' });
  await captureScreen(page, 'onboarding-1-welcome');
  await scrollToEnd(page);
  await captureScreen(page, 'onboarding-1-welcome-end');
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

// Only Android reports install-required, so the preview shows that state with the wrong store name.
for (const availability of ['unsupported', 'install-required'] as const) {
  test(`first launch with health store availability ${availability}`, async ({ page, openApp }) => {
    await openApp({ scenario: 'first-launch' });
    await page.evaluate(value => {
      window.previewServices.healthStore.availability = value;
    }, availability);
    await returnToForeground(page);
    await pressButton(page, 'Get started');
    await captureScreen(page, `onboarding-2-health-${availability}`);
  });
}

test('first launch with a pending health request', async ({ page, openApp }) => {
  await openApp({ scenario: 'first-launch' });
  await page.evaluate(() => {
    window.previewServices.healthStore.requestRead = () => new Promise(() => {});
  });
  await pressButton(page, 'Get started');
  await pressButton(page, 'Connect health data');
  await captureScreen(page, 'onboarding-2-health-loading');
});
