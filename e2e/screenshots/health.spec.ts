import type { Page } from '@playwright/test';
import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { tapChartBar } from '../support/chartActions';
import { test } from '../support/fixtures';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  reloadPreview,
  READ_STATES,
  setReadMode,
  skipToast,
} from '../support/previewActions';

async function syncSteps(page: Page, stepsByDate: Record<string, number>): Promise<void> {
  await page.evaluate(totals => {
    window.previewServices.healthStore.stepsByDate = totals;
  }, stepsByDate);
  await reloadPreview(page);
}

test('Health, its goal editors and its reports', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Health');
  await captureScreen(page, 'health-tab-full');

  await pressButton(page, /^Steps today/);
  await captureScreen(page, 'health-goal-steps');
  await enterText(page, 'Steps per day', '500');
  await pressButton(page, 'Save');
  await captureScreen(page, 'health-goal-invalid');
  await pressControl(page, 'radio', '8,000');
  await pressButton(page, 'Save');
  await skipToast(page, 'Goal saved');

  await pressButton(page, /^Active minutes/);
  await captureScreen(page, 'health-goal-weekly');
  await pressControl(page, 'switch', 'Track this goal');
  await captureScreen(page, 'health-goal-off');
  await pressButton(page, 'Save');
  await skipToast(page, 'Goal saved');
  await captureScreen(page, 'health-tab-goal-met');
  await scrollToEnd(page);
  await captureScreen(page, 'health-tab-end');

  await pressButton(page, 'See all reports');
  await captureScreen(page, 'health-reports-full');
  await pressButton(page, /^11–17 January/);
  await captureScreen(page, 'health-report-week');
  await pressButton(page, 'Back');
  await pressButton(page, /^December 2026/);
  await captureScreen(page, 'health-report-month');
  await tapChartBar(page, 20, 31);
  await captureScreen(page, 'health-report-month-selected');
});

test('Health with little data', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', stepCount: 1_200 });
  await openTab(page, 'Health');
  await captureScreen(page, 'health-tab-empty');

  await syncSteps(page, { '2027-01-05': 3_900, '2027-01-19': 4_210 });
  await openTab(page, 'Health');
  await captureScreen(page, 'health-tab-low-average');
  await pressButton(page, /^11–17 January/);
  await captureScreen(page, 'health-report-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'See all reports');
  await pressControl(page, 'radio', 'Monthly');
  await captureScreen(page, 'health-reports-empty');
});

test('a report without steps', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await page.evaluate(() =>
    window.previewServices.database.executeStatement(
      `INSERT INTO readings (id, takenAt, date, tempC, note)
       VALUES ('reading', '2026-09-30T08:00:00.000Z', '2026-09-30', 36.6, '')`,
    ),
  );
  await reloadPreview(page);
  await openTab(page, 'Health');
  await pressButton(page, 'See all reports');
  await scrollToEnd(page);
  await scrollToEnd(page);
  await captureScreen(page, 'health-reports-end');
  await pressButton(page, /^28 September/);
  await captureScreen(page, 'health-report-no-steps');
});

test('Health with health access off', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', healthPermission: 'denied' });
  await openTab(page, 'Health');
  await captureScreen(page, 'health-tab-denied');
  await scrollToEnd(page);
  await captureScreen(page, 'health-tab-denied-end');
});

test('Health without advice, and refused prompts', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', stepCount: 1_200, notificationPermission: 'denied' });
  await openTab(page, 'Health');
  await captureScreen(page, 'health-tab-no-advice');
  await pressButton(page, 'Settings');
  await pressControl(page, 'switch', 'Advice prompts');
  await captureScreen(page, 'health-prompts-denied');
});

test('Health with the largest figures', async ({ page, openApp }) => {
  await openApp({ scenario: 'extreme' });
  await openTab(page, 'Health');
  await captureScreen(page, 'health-tab-extreme');
  await pressButton(page, /^11–17 January/);
  await captureScreen(page, 'health-report-extreme');
  await scrollToEnd(page);
  await captureScreen(page, 'health-report-extreme-end');
});

for (const [readMode, stateName] of READ_STATES) {
  test(`Health in its ${stateName} state`, async ({ page, openApp }) => {
    await openApp({ scenario: 'sample' });
    await setReadMode(page, readMode);
    await openTab(page, 'Health');
    await captureScreen(page, `health-tab-${stateName}`);

    await reloadPreview(page);
    await openTab(page, 'Health');
    await page.getByText('11–17 January').waitFor();
    await setReadMode(page, readMode);
    await pressButton(page, /^11–17 January/);
    await captureScreen(page, `health-report-${stateName}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'See all reports');
    await captureScreen(page, `health-reports-${stateName}`);
  });
}
