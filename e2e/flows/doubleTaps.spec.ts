import { expect } from '@playwright/test';
import { doubleTap } from '../support/doubleTap';
import { test } from '../support/fixtures';
import { enterText, openTab, pressButton } from '../support/previewActions';

test.beforeEach(({ openApp }) => openApp({ scenario: 'empty' }));

test('a double tap that opens a sheet does not press its backdrop', async ({ page }) => {
  await openTab(page, 'Ledger');

  await doubleTap(page.getByRole('button', { name: 'Budget', exact: true }));
  await enterText(page, 'Monthly limit', '500');
  await pressButton(page, 'Save');

  await expect(page.getByText('$500.00 remaining')).toBeVisible();
});
