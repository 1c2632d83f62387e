import { createLedgerServices } from '../../../ledger/__tests__/ledgerFixtures';
import { planImport } from '../../__tests__/csvTestData';
import { formatSkippedRow, listAnswers } from '../formatFields';

test('listAnswers omits a date order that another row rules out', async () => {
  const { question } = await planImport(await createLedgerServices(), ['05.03.26;4', '28.02.26;4']);

  expect(question && listAnswers(question)).toMatchObject([
    { label: '5 March 2026' },
    { label: '26 March 2005' },
  ]);
});

test.each([
  ['DE001,2099-01-05,Rent,-520.00', '2099-01-05 · -520.00 · Rent'],
  ['DE001,2027-01-05,Rent,-1,520.00', 'DE001 · 2027-01-05 · Rent · -1 · 520.00'],
  ['End of statement', 'End of statement'],
])('formatSkippedRow shows "%s" as "%s"', async (line, expectedText) => {
  const { skippedRows, format } = await planImport(await createLedgerServices(), [
    'Account,Date,Payee,Amount',
    'DE001,2027-01-04,Tea,-4.20',
    line,
  ]);

  expect(skippedRows.map(row => formatSkippedRow(row, format))).toEqual([expectedText]);
});
