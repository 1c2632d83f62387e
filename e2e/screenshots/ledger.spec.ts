import type { Page } from '@playwright/test';
import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { tapChartBar } from '../support/chartActions';
import { test } from '../support/fixtures';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  READ_STATES,
  setReadMode,
  skipToast,
} from '../support/previewActions';

async function saveForm(page: Page) {
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await skipToast(page, / saved$/);
}

async function captureSheet(page: Page, buttonName: string | RegExp, captureName: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).first().click();
  await captureScreen(page, captureName);
  await pressButton(page, 'Close');
}

test('a new ledger, up to an exceeded budget', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', notificationPermission: 'denied' });
  await openTab(page, 'Ledger');
  await captureScreen(page, 'ledger-month-empty');
  await captureSheet(page, 'January 2027', 'ledger-trend-empty');

  await pressButton(page, 'Budget');
  await pressButton(page, 'Save');
  await captureScreen(page, 'ledger-budget-invalid');
  await enterText(page, 'Monthly limit', '1000');
  await captureScreen(page, 'ledger-budget-denied');
  await saveForm(page);
  await captureScreen(page, 'ledger-month-empty-with-budget');

  await pressButton(page, 'Add expense');
  await enterText(page, 'Amount', '12.345');
  await pressButton(page, 'Save');
  await captureScreen(page, 'ledger-expense-invalid');
  await enterText(page, 'Amount', '850');
  await saveForm(page);
  await captureScreen(page, 'ledger-month-warning');

  await pressButton(page, 'Add expense');
  await enterText(page, 'Amount', '200');
  await pressControl(page, 'radio', 'Shopping');
  await pressButton(page, 'Repeat: never');
  await captureScreen(page, 'ledger-expense-repeat-dialog');
  await pressControl(page, 'radio', 'Monthly');
  await captureScreen(page, 'ledger-expense-repeating');
  await saveForm(page);
  await captureScreen(page, 'ledger-month-over');

  await pressButton(page, 'Recurring expenses');
  await pressButton(page, /^Shopping, Monthly/);
  await pressButton(page, 'Stop repeating');
  await pressButton(page, 'Stop');
  await captureScreen(page, 'ledger-recurring-empty');

  await pressButton(page, 'Back');
  await pressButton(page, 'Search');
  await enterText(page, 'Search expenses', 'o');
  await pressButton(page, /^Shopping, /);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'ledger-expense-deleted');
});

for (const [scenario, state] of [
  ['sample', 'full'],
  ['extreme', 'extreme'],
] as const) {
  test(`the month and its sheets, ${state}`, async ({ page, openApp }) => {
    await openApp({ scenario });
    await openTab(page, 'Ledger');
    await captureScreen(page, `ledger-month-${state}`);
    await captureSheet(page, 'Add expense', `ledger-expense-new-${state}`);
    await captureSheet(page, 'Budget', `ledger-budget-${state}`);
    await captureSheet(page, 'January 2027', `ledger-trend-${state}`);

    await pressButton(page, 'Show spending by category');
    await captureScreen(page, `ledger-breakdown-${state}`);
    await pressButton(page, /^(Food|Supermarkets), \d+ expenses/);
    await tapChartBar(page, 20, 31);
    await scrollToEnd(page);
    await captureScreen(page, `ledger-month-filtered-${state === 'full' ? 'full' : 'no-match'}`);

    await pressButton(page, 'Previous month');
    await captureScreen(page, `ledger-month-finished-${state}`);
    await pressButton(page, 'Next month');
    await scrollToEnd(page);
    await scrollToEnd(page);
    await captureScreen(page, `ledger-month-end-${state}`);
  });

  test(`the pushed screens, ${state}`, async ({ page, openApp }) => {
    await openApp({ scenario });
    await openTab(page, 'Ledger');
    await pressButton(page, 'Categories');
    await captureScreen(page, `ledger-categories-${state}`);
    await captureSheet(page, /^(Food|Supermarkets)$/, `ledger-category-edit-${state}`);
    await pressButton(page, 'Back');

    await pressButton(page, 'Recurring expenses');
    await captureScreen(page, `ledger-recurring-${state}`);
    await captureSheet(page, /Monthly/, `ledger-recurring-edit-${state}`);
    await pressButton(page, 'Back');

    await pressButton(page, 'Search');
    await captureScreen(page, `ledger-search-start-${state}`);
    await enterText(page, 'Search expenses', 'transport');
    await captureScreen(page, `ledger-search-${state}`);
    await captureSheet(page, /Transport.* 2027$/, `ledger-expense-edit-${state}`);
  });
}

test('a rejected category name, and a deletion', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Ledger');
  await pressButton(page, 'Categories');
  await captureSheet(page, 'Add category', 'ledger-category-new');

  await pressButton(page, 'Kids');
  await enterText(page, 'Name', 'food');
  await pressButton(page, 'Save');
  await captureScreen(page, 'ledger-category-invalid');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'ledger-category-delete-dialog');
});

test('a search without matches', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Ledger');
  await pressButton(page, 'Search');
  await enterText(page, 'Search expenses', 'piano');
  await captureScreen(page, 'ledger-search-empty');
});

for (const [readMode, state] of READ_STATES) {
  test(`the ${state} states`, async ({ page, openApp }) => {
    await openApp({ scenario: 'empty' });
    await setReadMode(page, readMode);
    await openTab(page, 'Ledger');
    await captureScreen(page, `ledger-month-${state}`);

    await openApp({ scenario: 'sample' });
    await openTab(page, 'Ledger');
    await page.getByRole('button', { name: 'Add expense' }).waitFor();
    await setReadMode(page, readMode);
    await captureSheet(page, 'January 2027', `ledger-trend-${state}`);
    for (const [buttonName, screenName] of [
      ['Categories', 'categories'],
      ['Recurring expenses', 'recurring'],
      ['Search', 'search'],
    ] as const) {
      await pressButton(page, buttonName);
      await captureScreen(page, `ledger-${screenName}-${state}`);
      await pressButton(page, 'Back');
    }
  });
}
