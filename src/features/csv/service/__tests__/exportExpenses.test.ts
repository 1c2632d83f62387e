import * as fc from 'fast-check';
import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { GERMAN_REGION, US_REGION } from '../../../../../dev/testing/regions';
import { shiftDate } from '../../../../utils/dates';
import { createCategory } from '../../../ledger/service/categoryOperations';
import { listCategories } from '../../../ledger/service/categoryRepository';
import { insertExpenses } from '../../../ledger/service/expenseRepository';
import { createCategoryDraft, findCategoryByName } from '../../../ledger/utils/categoryRules';
import { createLedgerServices } from '../../../ledger/__tests__/ledgerFixtures';
import { importLines, listStoredExpenses } from '../../__tests__/csvTestData';
import { exportExpenses } from '../exportExpenses';

const RENT = { date: '2027-01-05', amountCents: 123450, categoryName: 'Housing', note: 'Rent' };

async function storeExpenses(services: FakeServices, expenses: (typeof RENT)[]) {
  for (const { categoryName, ...expense } of expenses) {
    const category =
      findCategoryByName(await listCategories(services.database), categoryName) ??
      (await createCategory(services.database, services, createCategoryDraft(categoryName, [])));
    await insertExpenses(services.database, services, [{ ...expense, categoryId: category.id }]);
  }
}

async function exportText(services: FakeServices): Promise<string> {
  await exportExpenses(services);
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(
    services.fileSharing.lastSharedFile?.bytes,
  );
}

test.each([
  [
    'commas',
    US_REGION,
    '\uFEFFDate,Amount,Category,Note\r\n2027-01-05,1234.50,"Housing","Rent"\r\n',
  ],
  [
    'semicolons',
    GERMAN_REGION,
    '\uFEFFDate;Amount;Category;Note\r\n2027-01-05;1234,50;"Housing";"Rent"\r\n',
  ],
])("writes a BOM, %s and the region's decimal mark", async (_, region, expectedText) => {
  const services = await createLedgerServices({ region });
  await storeExpenses(services, [RENT]);

  expect(await exportText(services)).toBe(expectedText);
});

test.each(['=1+1', '+1', '-1', '@A1', '=1\n+1'])(
  'prefixes the text %j with an apostrophe',
  async text => {
    const services = await createLedgerServices();
    await storeExpenses(services, [{ ...RENT, categoryName: text, note: text }]);

    expect(await exportText(services)).toContain(`,"'${text}","'${text}"`);
  },
);

test('escapes a formula that follows a NUL', async () => {
  const services = await createLedgerServices();
  await storeExpenses(services, [{ ...RENT, note: '\0=1+1' }]);

  expect(await exportText(services)).toContain(`,"'=1+1"`);
});

test('writes each expense once when a date spans two pages', async () => {
  const services = await createLedgerServices();
  await storeExpenses(services, new Array<typeof RENT>(2_001).fill(RENT));

  expect((await exportText(services)).match(/Rent/g)).toHaveLength(2_001);
});

test('shares no file when there are no expenses', async () => {
  const services = await createLedgerServices();

  expect(await exportExpenses(services)).toBe('empty');
  expect(services.fileSharing.lastSharedFile).toBeNull();
});

test.each([
  ['U+FFFD', 'Caf\uFFFD', 'Caf\uFFFD'],
  ['NUL', 'Tea\0', 'Tea'],
])('imports an export whose note holds %s', async (_, note, expectedNote) => {
  const source = await createLedgerServices();
  const target = await createLedgerServices();
  await storeExpenses(source, [{ ...RENT, note }]);

  await importLines(target, [await exportText(source)]);

  expect(await listStoredExpenses(target)).toEqual([{ ...RENT, note: expectedNote }]);
});

function createTextArbitrary(maxLength: number) {
  return fc
    .oneof(
      fc.string({ unit: fc.constantFrom(...'=+-@\'",;|\t\r\n .1aé茶🍀\uFFFD%\\'), maxLength }),
      fc.constantFrom('Transfer', 'Income', 'Date', 'Amount', '2027-01-05', '-4.20', "'=A1"),
    )
    .map(text => text.trim());
}

test('importing an export into an empty app gives the same expenses, in any region', async () => {
  const regionArbitrary = fc.constantFrom(US_REGION, GERMAN_REGION);
  const expenseArbitrary = fc.record({
    date: fc.integer({ min: -4_000, max: 0 }).map(dayOffset => shiftDate('2027-01-21', dayOffset)),
    amountCents: fc.integer({ min: 1, max: 999_999_999 }),
    categoryName: createTextArbitrary(12).filter(Boolean),
    note: createTextArbitrary(100),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(expenseArbitrary, { minLength: 1 }),
      regionArbitrary,
      regionArbitrary,
      async (expenses, sourceRegion, targetRegion) => {
        const source = await createLedgerServices({ region: sourceRegion });
        const target = await createLedgerServices({ region: targetRegion });
        await storeExpenses(source, expenses);

        await importLines(target, [await exportText(source)]);

        expect(await listStoredExpenses(target)).toEqual(await listStoredExpenses(source));
      },
    ),
    {
      seed: 8,
      numRuns: 60,
      examples: [
        [[{ ...RENT, categoryName: '2027-01-06', note: '2027-01-07' }], US_REGION, US_REGION],
      ],
    },
  );
});
