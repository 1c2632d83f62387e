import { expect, type Page } from '@playwright/test';
import type { HealthAvailability } from '../../src/services/HealthStore';
import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { tapChartBar } from '../support/chartActions';
import { test } from '../support/fixtures';
import {
  pressButton,
  pressControl,
  READ_STATES,
  returnToForeground,
  setReadMode,
} from '../support/previewActions';

async function setHealthAvailability(page: Page, availability: HealthAvailability): Promise<void> {
  await page.evaluate(value => {
    window.previewServices.healthStore.availability = value;
  }, availability);
  await returnToForeground(page);
}

for (const scenario of ['sample', 'extreme'] as const) {
  const state = scenario === 'sample' ? 'full' : scenario;

  test(`Steps and Blessings with ${scenario} data`, async ({ page, openApp }) => {
    await openApp({ scenario });
    await expect(page.getByText('Goal reached!', { exact: true })).toBeHidden();
    await captureScreen(page, `steps-tab-${state}`);
    await tapChartBar(page, 2, 7);
    await scrollToEnd(page);
    await captureScreen(page, `steps-tab-${state}-end`);

    await pressButton(page, /^Blessings/);
    await captureScreen(page, `steps-blessings-${state}`);
    await pressControl(page, 'radio', /^Wednesday 20 January/);
    await page.getByText('Daily goal met').scrollIntoViewIfNeeded();
    await captureScreen(page, `steps-blessings-${state}-day`);
    await scrollToEnd(page);
    await captureScreen(page, `steps-blessings-${state}-end`);
  });

  test(`Step history with ${scenario} data`, async ({ page, openApp }) => {
    await openApp({ scenario });
    await pressButton(page, /^Step history/);
    await captureScreen(page, `steps-history-${state}-week`);
    await scrollToEnd(page);
    await captureScreen(page, `steps-history-${state}-week-end`);
    await pressControl(page, 'radio', 'Month');
    await tapChartBar(page, 12, 31);
    await captureScreen(page, `steps-history-${state}-month`);
    await pressControl(page, 'radio', 'Year');
    await pressButton(page, 'Previous year');
    await captureScreen(page, `steps-history-${state}-year`);
    await scrollToEnd(page);
    await captureScreen(page, `steps-history-${state}-year-end`);
  });
}

test('a sick day in Blessings', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, /^Blessings/);
  await pressControl(page, 'radio', /^Sunday 17 January/);
  await page.getByText('Sick day', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'steps-blessings-sick-day');
});

test('a gap in the history', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await page.evaluate(() => {
    window.previewServices.healthStore.stepsByDate['2026-12-24'] = 6_000;
  });
  await returnToForeground(page);
  await pressButton(page, 'Blessings: 14');
  await pressControl(page, 'radio', /^Sunday 17 January/);
  await page.getByText('No steps recorded').scrollIntoViewIfNeeded();
  await captureScreen(page, 'steps-blessings-gap');

  await pressButton(page, 'Back');
  await pressButton(page, /^Step history/);
  for (const weekTitle of ['11–17 January', '4–10 January', '28 December–3 January']) {
    await pressButton(page, 'Previous week');
    await page.getByText(weekTitle).waitFor();
  }
  await captureScreen(page, 'steps-history-gap');
});

test('empty states', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', stepCount: 0 });
  await captureScreen(page, 'steps-tab-no-steps');
  await pressButton(page, /^Blessings/);
  await captureScreen(page, 'steps-blessings-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Step history/);
  await captureScreen(page, 'steps-history-empty');
});

test('health access notices', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', healthPermission: 'denied' });
  await captureScreen(page, 'steps-tab-denied');
  await setHealthAvailability(page, 'install-required');
  await captureScreen(page, 'steps-tab-install-required');
  await setHealthAvailability(page, 'unsupported');
  await captureScreen(page, 'steps-tab-unsupported');

  await page.evaluate(() =>
    window.previewServices.database.executeStatement(
      "DELETE FROM deviceState WHERE key = 'healthAccessRequested'",
    ),
  );
  await setHealthAvailability(page, 'available');
  await captureScreen(page, 'steps-tab-not-connected');
});

test('a slow health store without motion access', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', motionPermission: 'denied' });
  await page.evaluate(() => {
    window.previewServices.healthStore.waitBeforeReply = () => new Promise(() => {});
  });
  await returnToForeground(page);
  await page.getByText('Showing your saved steps').scrollIntoViewIfNeeded();
  await captureScreen(page, 'steps-tab-slow-store');
  await page
    .getByText('See your steps live')
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'steps-tab-motion-denied');
});

test('the goal celebration', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', stepCount: 9_990 });
  await page.evaluate(() => window.previewServices.pedometer.emitSteps(12));
  await page.getByText('Goal reached!', { exact: true }).waitFor();
  await captureScreen(page, 'steps-tab-celebration');
});

for (const [readMode, state] of READ_STATES) {
  test(`${state} states`, async ({ page, openApp }) => {
    await openApp({ scenario: 'empty' });
    await setReadMode(page, readMode);
    await pressButton(page, /^Blessings/);
    await captureScreen(page, `steps-blessings-${state}`);
    await pressButton(page, 'Back');
    await pressButton(page, /^Step history/);
    await captureScreen(page, `steps-history-${state}`);
  });
}

test('a pending read on Steps', async ({ page, openApp }) => {
  await openApp({});
  for (const buttonName of ['Get started', 'Connect health data', 'Allow motion access']) {
    await pressButton(page, buttonName);
  }
  // Only the balance stays pending, because leaving first launch needs the other reads.
  await page.evaluate(() => {
    const { database } = window.previewServices;
    const queryRows = database.queryRows.bind(database);
    database.queryRows = (sql, parameters) =>
      sql.includes('AS balance') ? new Promise(() => {}) : queryRows(sql, parameters);
  });
  await pressButton(page, 'Start walking');
  await page.getByRole('tab', { name: 'Steps' }).waitFor();
  await captureScreen(page, 'steps-tab-loading');
});

test('a failed read on Steps', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await setReadMode(page, 'failing');
  await returnToForeground(page, 1);
  await captureScreen(page, 'steps-tab-error');
});
