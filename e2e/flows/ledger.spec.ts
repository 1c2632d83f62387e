import { expect, type Page } from '@playwright/test';
import { scrollToEnd } from '../support/captureScreen';
import { doubleTap } from '../support/doubleTap';
import { test } from '../support/fixtures';
import { readRect } from '../support/geometry';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  reloadPreview,
} from '../support/previewActions';

async function saveBudget(page: Page, limitText: string): Promise<void> {
  await pressButton(page, 'Budget');
  await enterText(page, 'Monthly limit', limitText);
  await pressButton(page, 'Save');
  await page.getByText(/^spent of /).waitFor();
}

test('an expense takes three taps, and its budget warning survives a reload', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Ledger');
  await saveBudget(page, '1,000');

  await pressButton(page, 'Add expense');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await page.keyboard.type('850');
  await pressControl(page, 'radio', 'Housing');
  await pressButton(page, 'Save');
  await expect(page.getByText('$150.00 remaining')).toBeVisible();
  await reloadPreview(page);
  await openTab(page, 'Ledger');

  await expect(page.getByText("You've used 85% of January's budget")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Housing, $850.00' })).toBeVisible();
});

test('a double tap on "Save & add another" does not validate the emptied form', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Ledger');
  await pressButton(page, 'Add expense');
  await enterText(page, 'Amount', '4.20');

  await doubleTap(page.getByRole('button', { name: 'Save & add another' }));

  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('');
  await expect(page.getByText('Enter an amount')).toBeHidden();
});

test('Amount keeps its focus while the list behind the sheet scrolls', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Ledger');
  await pressButton(page, 'Add expense');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();

  await scrollToEnd(page);
  await page.keyboard.type('12.50', { delay: 50 });

  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('12.50');
});

for (const [width, height] of [
  [320, 568],
  [360, 640],
  [360, 740],
] as const) {
  test(`an empty month keeps its add button above the tab bar at ${width} × ${height}`, async ({
    page,
    openApp,
  }) => {
    await page.setViewportSize({ width, height });
    await openApp({ scenario: 'empty' });
    await openTab(page, 'Ledger');

    await saveBudget(page, '1000');

    await expect(async () => {
      const buttonRect = await readRect(page.getByRole('button', { name: 'Add expense' }));
      const tabBarRect = await readRect(page.getByRole('tablist'));
      expect(buttonRect.bottom).toBeLessThan(tabBarRect.top);
    }).toPass({ timeout: 20_000 });
  });
}

test('tapping a pie slice filters the list', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Ledger');

  const pie = page.getByRole('img', { name: /^Spending by category: Housing/ });
  await pie.click({ position: { x: 100, y: 25 } });

  await expect(page.getByRole('button', { name: 'Remove filter: Housing' })).toBeVisible();
  await expect(page.getByRole('button', { name: /, Food, / })).toHaveCount(0);
});

test('a new alert scrolls its banner into view', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', notificationPermission: 'denied' });
  await openTab(page, 'Ledger');
  await page.getByRole('button', { name: 'Add expense' }).waitFor();
  await scrollToEnd(page);

  await pressButton(page, 'Add expense');
  await enterText(page, 'Amount', '5000');
  await pressButton(page, 'Save');

  await expect(page.getByText("You're over January's budget")).toBeInViewport();
});

test('scrolling loads a long month down to its first day', async ({ page, openApp }) => {
  await openApp({ scenario: 'baseline' });
  await openTab(page, 'Ledger');

  await expect(async () => {
    await scrollToEnd(page);
    await expect(page.getByRole('heading', { name: '1 January', exact: true })).toBeAttached({
      timeout: 500,
    });
  }).toPass({ timeout: 90_000 });
});
