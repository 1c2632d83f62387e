import { expect } from '@playwright/test';
import { dragMouse } from '../support/dragMouse';
import { test } from '../support/fixtures';
import { openTab } from '../support/previewActions';

test('a drag along a bar chart selects the bar under the pointer', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Ledger');
  const startBar = page.getByRole('button', { name: /^3 January: / });
  const barWidth = await startBar.evaluate(element => element.getBoundingClientRect().width);

  await dragMouse(startBar, { deltaX: 9 * barWidth });

  await expect(page.getByText(/^12 January: /)).toBeVisible();
});
