import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createLedgerServices } from '../../../ledger/__tests__/ledgerFixtures';
import { importLines, planImport } from '../../__tests__/csvTestData';

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices({ currentTime: '2027-01-21T09:41:00' });
});

test.each([
  ['income', '2027-01-05,Salary,,900.00'],
  ['income', '2027-01-05,Refund,Income,-9.00'],
  ['transfer', '2027-01-05,Transfer : Savings,,-50.00'],
  ['transfer', '2027-01-05,Savings,TRANSFER,-50.00'],
  ['noDate', 'Pending,Bus,,-2.80'],
  ['invalidDate', '2026-02-30,Bus,,-2.80'],
  ['invalidDate', '30 Feb 2026,Bus,,-2.80'],
  ['serialDate', '46392,Bus,,-2.80'],
  ['unknownMonthName', '05 Okt 2026,Bus,,-2.80'],
  ['futureDate', '2027-01-22,Bus,,-2.80'],
  ['noAmount', '2027-01-05,Bus,,0.00'],
  ['notANumber', '2027-01-05,Bus,,#REF!'],
  ['tooManyDecimals', '2027-01-05,Bus,,-2.805'],
  ['tooLarge', '2027-01-05,Bus,,-10000000.00'],
  ['extraCells', '2027-01-05,Rent,,-1,250.00'],
])('gives reason %s for the row "%s"', async (reason, line) => {
  const plan = await planImport(services, [
    'Date,Payee,Type,Amount',
    '2027-01-21,Tea,,-4.20',
    line,
  ]);

  expect(plan.skippedRows).toMatchObject([{ row: { rowNumber: 3 }, reason }]);
});

describe('an unquoted group separator', () => {
  const LINES = ['2027-01-04,12.50,Food,', '2027-01-05,1,250.00,Housing,', '2027-01-06,3.10,Food,'];

  test.each([
    ['with a header row', ['Date,Amount,Category,Note', ...LINES]],
    ['without a header row', LINES],
  ])('skips a row that ends in an empty cell, %s', async (_, lines) => {
    const plan = await planImport(services, lines);

    expect(plan).toMatchObject({ totalCents: 1560, skippedRows: [{ reason: 'extraCells' }] });
  });
});

test.each([
  ['every row ends in a delimiter', ['2027-01-04,800,900,', '2027-01-05,300,600,']],
  ['most rows omit it', ['2027-01-03,500', '2027-01-04,300', '2027-01-05,300,600']],
])('keeps a whole amount before a balance when %s', async (_, lines) => {
  const plan = await planImport(services, ['Date,Amount,Balance', ...lines]);

  expect(plan).toMatchObject({ totalCents: 110_000, skippedRows: [] });
});

test('totals the debit column and skips the credit column', async () => {
  const plan = await planImport(services, [
    'Date,Paid out,Paid in',
    '2027-01-05,4.20,',
    '2027-01-06,,900.00',
    '2027-01-07,2.80,0.00',
  ]);

  expect(plan).toMatchObject({ totalCents: 700, skippedRows: [{ reason: 'income' }] });
});

test('keeps a transfer when includesTransfers is set', async () => {
  const plan = await planImport(services, ['2027-01-05,Transfer to landlord,-520.00'], {
    includesTransfers: true,
  });

  expect(plan.totalCents).toBe(52000);
});

describe('notes', () => {
  test('joins the payee and the memo', async () => {
    const plan = await planImport(services, [
      'Date,Payee,Memo,Amount',
      '2027-01-05,CORNER   SHOP,Milk,4.20',
    ]);

    expect(plan.expenses).toMatchObject([{ note: 'CORNER SHOP · Milk' }]);
  });

  test('appends a row that only continues the description', async () => {
    const plan = await planImport(services, [
      'Date,Description,Amount',
      '2027-01-05,CARD PAYMENT,4.20',
      '',
      ',CORNER SHOP',
    ]);

    expect(plan).toMatchObject({
      expenses: [{ note: 'CARD PAYMENT CORNER SHOP' }],
      skippedRows: [],
    });
  });

  test('truncates a note of 101 code points and keeps one of 100', async () => {
    const plan = await planImport(services, [
      `2027-01-05,4.20,${'🍀'.repeat(101)}`,
      `2027-01-06,4.20,${'🍀'.repeat(100)}`,
    ]);

    expect(plan.expenses).toMatchObject([
      { note: `${'🍀'.repeat(99)}…`, isNoteTruncated: true },
      { note: '🍀'.repeat(100), isNoteTruncated: false },
    ]);
  });
});

describe('recorded expenses', () => {
  test('keeps two identical rows of one file', async () => {
    const plan = await planImport(services, ['2027-01-05,2.80,Bus', '2027-01-05,2.80,Bus']);

    expect(plan.expenses).toHaveLength(2);
  });

  test('matches one recorded expense with one row, whatever its note', async () => {
    await importLines(services, ['2027-01-05,2.80,Bus']);

    const plan = await planImport(services, [
      '2027-01-05,2.80,CITY TRANSIT',
      '2027-01-05,2.80,CITY TRANSIT',
      '2027-01-06,2.80,Bus',
    ]);

    expect(plan.skippedRows).toMatchObject([{ row: { rowNumber: 1 }, reason: 'recorded' }]);
  });

  test('keeps a matching row when includesRecorded is set', async () => {
    await importLines(services, ['2027-01-05,2.80']);

    const plan = await planImport(services, ['2027-01-05,2.80'], { includesRecorded: true });

    expect(plan.expenses).toHaveLength(1);
  });
});

describe('categories', () => {
  test.each([
    ['FOOD', 'Food', false],
    ['', 'Other', false],
    ['Pets', 'Pets', true],
    ['Home improvement', 'Home improv…', true],
  ])('maps "%s" to %s', async (sourceName, name, isNew) => {
    const plan = await planImport(services, [
      'Date,Amount,Category',
      `2027-01-05,4.20,${sourceName}`,
    ]);

    expect(plan.categoryMappings).toMatchObject([{ category: { name }, isNew }]);
  });

  test('maps the 101st unknown category to Other', async () => {
    const lines = Array.from({ length: 101 }, (_, index) => `2027-01-05,4.20,Shop ${index + 1}`);

    const plan = await planImport(services, ['Date,Amount,Category', ...lines]);

    expect(plan.categoryMappings.slice(-2).map(mapping => mapping.category.name)).toEqual([
      'Shop 100',
      'Other',
    ]);
  });
});
