import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openTab, pressButton, reloadPreview } from '../support/previewActions';

for (const [stateName, corruptingSql] of [
  ['unreadable', 'DROP TABLE settings'],
  ['newer', 'PRAGMA user_version = 999'],
] as const) {
  test(`startup failure: ${stateName} database`, async ({ page, openApp }) => {
    await openApp({ scenario: 'empty' });
    await page.evaluate(
      sql => window.previewServices.database.executeStatement(sql),
      corruptingSql,
    );
    await reloadPreview(page);
    await page.getByText("Couldn't open your data").waitFor();
    await captureScreen(page, `app-startup-${stateName}-database`);
  });
}

test('date picker dialog', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Ledger');
  await pressButton(page, 'Add expense');
  await pressButton(page, /^Date: /);
  await captureScreen(page, 'app-date-picker');
});
