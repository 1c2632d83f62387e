import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { chooseCsvFile, openCsvImport } from '../support/csvActions';
import { test } from '../support/fixtures';
import { pressButton, pressControl, setReadMode } from '../support/previewActions';

const BANK_CSV = `Current account
Date,Description,Category,Money out,Money in
Pending,Bakery,Food,6.40,
12/01/2027,Corner market,Groceries,43.90,
11/01/2027,Bus pass,Transport,58.00,
09/01/2027,Noodle bar,Food,24.50,
08/01/2027,Vet check-up,Pets,72.00,
07/01/2027,Transfer to savings,,300.00,
05/01/2027,Pharmacy,,12.35,
04/01/2027,Salary,,,"2,850.00"
02/01/2027,Rent,Housing,"1,040.00",`;

const EXTREME_BANK_CSV = `Date,Description,Category,Amount in the currency of the account
${`2016-09-30,${'Wide words '.repeat(12)},Home improvement and garden,9999999.99\n`.repeat(1_200)}
${`2099-09-30,${'Wide words '.repeat(12)},Home improvement and garden,9999999.99\n`.repeat(1_200)}`;

test('importing a statement', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openCsvImport(page);
  await captureScreen(page, 'csv-import-intro');
  await chooseCsvFile(page, BANK_CSV);
  await captureScreen(page, 'csv-import-date-question');
  await pressControl(page, 'radio', '12 January 2027');
  await captureScreen(page, 'csv-import-preview');
  await pressButton(page, 'Import 6 expenses');
  await captureScreen(page, 'csv-import-result');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Import from a CSV file' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'csv-settings-section');
  await pressButton(page, 'Import from a CSV file');
  await captureScreen(page, 'csv-import-last-import');
  await pressButton(page, 'Undo import');
  await captureScreen(page, 'csv-import-undo-dialog');
  await pressButton(page, 'Cancel');
  await chooseCsvFile(page, BANK_CSV);
  await pressControl(page, 'radio', '12 January 2027');
  await captureScreen(page, 'csv-import-nothing-new');
});

test('adjusting an import', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openCsvImport(page);
  await chooseCsvFile(page, BANK_CSV);
  await pressControl(page, 'radio', '12 January 2027');
  await pressButton(page, 'Columns and formats');
  await captureScreen(page, 'csv-format-full');
  await pressButton(page, /^Amount/);
  await captureScreen(page, 'csv-format-column-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Categories/);
  await captureScreen(page, 'csv-categories-full');
  await pressButton(page, /^Groceries/);
  await captureScreen(page, 'csv-categories-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Skipped rows/);
  await captureScreen(page, 'csv-skipped-full');
});

test('an extreme file', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openCsvImport(page);
  await chooseCsvFile(page, EXTREME_BANK_CSV, `${'TransactionHistory_'.repeat(5)}.csv`);
  await captureScreen(page, 'csv-import-extreme');
  await scrollToEnd(page);
  await captureScreen(page, 'csv-import-extreme-scrolled');
  await pressButton(page, 'Columns and formats');
  await scrollToEnd(page);
  await captureScreen(page, 'csv-format-extreme-scrolled');
  await pressButton(page, 'Back');
  await pressButton(page, /^Categories/);
  await captureScreen(page, 'csv-categories-extreme');
  await pressButton(page, 'Back');
  await pressButton(page, /^Skipped rows/);
  await captureScreen(page, 'csv-skipped-extreme');
  await pressButton(page, 'Back');
  await pressButton(page, 'Import 1,200 expenses');
  await page.getByText('1,200 expenses imported').waitFor();
  await captureScreen(page, 'csv-import-result-extreme');
});

test('loading, errors and the decimal question', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await pressButton(page, 'Settings');
  await setReadMode(page, 'failing');
  await pressButton(page, 'Import from a CSV file');
  await captureScreen(page, 'csv-import-error');
  await setReadMode(page, 'normal');
  await chooseCsvFile(page, Buffer.from('2027-01-05,4.20,Café', 'latin1'));
  await captureScreen(page, 'csv-import-rejected');
  await chooseCsvFile(page, 'Date,Amount\n46392,4.20');
  await captureScreen(page, 'csv-import-rejected-dates');
  await chooseCsvFile(page, '2027-01-05;1.500');
  await captureScreen(page, 'csv-import-decimal-question');
  await setReadMode(page, 'pending');
  await chooseCsvFile(page, BANK_CSV);
  await captureScreen(page, 'csv-import-loading');
});
