import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import { createExportFile } from '../../../backup/service/exportFiles';
import { prepareRestore } from '../../../backup/service/prepareRestore';
import { deleteAllData, restoreData } from '../../../backup/service/replaceUserData';
import { saveBudget } from '../../../ledger/service/budgetOperations';
import { readBudgetAlert } from '../../../ledger/service/budgetRepository';
import { removeCategory } from '../../../ledger/service/categoryOperations';
import { listCategories } from '../../../ledger/service/categoryRepository';
import { insertExpenses } from '../../../ledger/service/expenseRepository';
import { removeExpense } from '../../../ledger/service/expenseRemoval';
import { readLedgerOverview } from '../../../ledger/service/readLedgerOverview';
import { createLedgerServices } from '../../../ledger/__tests__/ledgerFixtures';
import { importLines, listStoredExpenses } from '../../__tests__/csvTestData';
import { readLastImport, undoLastImport } from '../importOperations';

const LINES = [
  'Date,Amount,Category,Note',
  '2027-01-05,60.00,Pets,Vet',
  '2027-01-06,25.00,PETS,Litter',
];
const BUDGET = { month: '2027-01', scope: 'default', limitCents: 10000, alertPercent: 80 } as const;

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
});

async function listCategoryNames(): Promise<string[]> {
  return (await listCategories(services.database)).map(category => category.name);
}

describe('importExpenses', () => {
  test('creates one category for names that differ in case', async () => {
    await importLines(services, LINES);

    expect(await listStoredExpenses(services)).toEqual([
      { date: '2027-01-05', amountCents: 6000, categoryName: 'Pets', note: 'Vet' },
      { date: '2027-01-06', amountCents: 2500, categoryName: 'Pets', note: 'Litter' },
    ]);
  });

  test('raises the budget alert', async () => {
    await saveBudget(services, BUDGET);

    await importLines(services, LINES);

    expect(await readBudgetAlert(services.database, '2027-01')).toMatchObject({
      alertedLevel: 'warn',
    });
  });

  test.each([0, 1, 2])('stores nothing when the write at index %i fails', async writeIndex => {
    services.database.failNextWrite(writeIndex);

    await expect(importLines(services, LINES)).rejects.toThrow('disk I/O error');

    expect(await listStoredExpenses(services)).toEqual([]);
    expect(await listCategoryNames()).not.toContain('Pets');
  });

  test('rejects a plan with an open question', async () => {
    await expect(importLines(services, ['03/04/2026,4.20'])).rejects.toThrow('dateOrder');
  });
});

describe('undoLastImport', () => {
  test('removes the expenses of the last import only', async () => {
    await importLines(services, ['2027-01-04,2.80,Bus']);
    await importLines(services, LINES);

    await undoLastImport(services);

    expect(await listStoredExpenses(services)).toMatchObject([{ note: 'Bus' }]);
  });

  test('lowers the budget alert', async () => {
    await saveBudget(services, BUDGET);
    await importLines(services, LINES);

    await undoLastImport(services);

    expect(await readBudgetAlert(services.database, '2027-01')).toMatchObject({
      alertedLevel: 'none',
    });
  });

  test('removes a category that the import created', async () => {
    await importLines(services, LINES);

    await undoLastImport(services);

    expect(await listCategoryNames()).not.toContain('Pets');
  });

  test('keeps a created category that a later expense uses', async () => {
    await importLines(services, LINES);
    const categoryId = (await listCategories(services.database)).at(-1)?.id ?? '';
    await insertExpenses(services.database, services, [
      { date: '2027-01-07', amountCents: 900, categoryId, note: 'Toy' },
    ]);

    await undoLastImport(services);

    expect(await listStoredExpenses(services)).toMatchObject([
      { categoryName: 'Pets', note: 'Toy' },
    ]);
  });

  test('keeps a created category that is the last active one', async () => {
    const defaultCategories = await listCategories(services.database);
    await importLines(services, LINES);
    for (const category of defaultCategories) await removeCategory(services, category);

    await undoLastImport(services);

    expect(await listCategoryNames()).toEqual(['Pets']);
  });

  test('removes nothing after a restore of equal expenses from another phone', async () => {
    const otherServices = await createLedgerServices();
    await importLines(otherServices, LINES);
    const bytes = otherServices.fileSystem.readBytes(
      await createExportFile(otherServices, jest.fn()),
    );
    const copyToCache = async () => services.fileSystem.writeTemporaryFile('export.json', bytes);
    await importLines(services, LINES);
    const restorePlan = await prepareRestore(
      services,
      { name: 'export.json', sizeBytes: null, copyToCache },
      jest.fn(),
    );
    await restoreData(createTestRuntime(services), restorePlan, jest.fn());

    expect(await readLastImport(services.database)).toBeNull();
    await undoLastImport(services);

    expect(await listStoredExpenses(services)).toHaveLength(2);
  });
});

describe('readLastImport', () => {
  test('totals the imported expenses that still exist', async () => {
    await importLines(services, LINES);
    await services.database.executeStatement("DELETE FROM expenses WHERE note = 'Vet'");

    expect(await readLastImport(services.database)).toEqual({
      fileName: 'bank.csv',
      importDate: '2027-01-21',
      expenseCount: 1,
      totalCents: 2500,
    });
  });

  test('returns null after all data is deleted', async () => {
    await importLines(services, LINES);

    await deleteAllData(createTestRuntime(services));

    expect(await readLastImport(services.database)).toBeNull();
  });
});

describe('hasEverHadExpense', () => {
  beforeEach(() => importLines(services, LINES));

  test('stays true after each imported expense is deleted', async () => {
    const expenses = await services.database.queryRows<{ id: string }>('SELECT id FROM expenses');

    for (const { id } of expenses) await removeExpense(services, id);

    expect((await readLedgerOverview(services.database, '2027-01')).hasEverHadExpense).toBe(true);
  });

  test('is false again after the only import is undone', async () => {
    await undoLastImport(services);

    expect((await readLedgerOverview(services.database, '2027-01')).hasEverHadExpense).toBe(false);
  });
});
