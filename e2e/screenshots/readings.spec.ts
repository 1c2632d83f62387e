import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { tapChartBar } from '../support/chartActions';
import { test } from '../support/fixtures';
import { enterText, pressButton, pressControl, setReadMode } from '../support/previewActions';

test('reading sheet', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await scrollToEnd(page);
  await captureScreen(page, 'readings-card-empty');
  await pressButton(page, 'Add reading');
  await captureScreen(page, 'readings-sheet-empty');
  await pressButton(page, 'Save');
  await captureScreen(page, 'readings-sheet-invalid');
  await enterText(page, 'Temperature', '37.8');
  await pressControl(page, 'radio', 'Tired');
  await captureScreen(page, 'readings-sheet-feverish');
  await pressButton(page, 'Save');
  await scrollToEnd(page);
  await captureScreen(page, 'readings-card-feverish');
  await pressButton(page, 'Add reading');
  await pressControl(page, 'radio', 'OK');
  await pressButton(page, 'Save');
  await scrollToEnd(page);
  await captureScreen(page, 'readings-card-two-readings');
});

test('history with sample data', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, 'Readings history');
  await captureScreen(page, 'readings-history-full');
  await pressControl(page, 'radio', '30 days');
  await tapChartBar(page, 26, 30);
  await captureScreen(page, 'readings-history-selected-point');
  await pressButton(page, /^36\.6.*Today/);
  await captureScreen(page, 'readings-sheet-edit');
});

test('history without a temperature', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await pressButton(page, 'Add reading');
  await pressControl(page, 'radio', 'OK');
  await pressButton(page, 'Save');
  await pressButton(page, 'Readings history');
  await captureScreen(page, 'readings-history-no-temperature');
});

test('history with extreme data', async ({ page, openApp }) => {
  await openApp({ scenario: 'extreme' });
  await scrollToEnd(page);
  await captureScreen(page, 'readings-card-extreme');
  await pressButton(page, 'Readings history');
  await captureScreen(page, 'readings-history-extreme');
  await pressButton(page, /^43\.0.*Today/);
  await scrollToEnd(page);
  await captureScreen(page, 'readings-sheet-extreme');
  await pressButton(page, 'Close');
  await scrollToEnd(page);
  await captureScreen(page, 'readings-history-extreme-scrolled');
});

for (const [stateName, readMode] of [
  ['empty', 'normal'],
  ['loading', 'pending'],
  ['error', 'failing'],
] as const) {
  test(`history in the ${stateName} state`, async ({ page, openApp }) => {
    await openApp({ scenario: 'empty' });
    await page.getByText('8,432').first().waitFor();
    await page.getByText('No readings yet').waitFor();
    await setReadMode(page, readMode);
    await pressButton(page, 'Readings history');
    await captureScreen(page, `readings-history-${stateName}`);
  });
}
