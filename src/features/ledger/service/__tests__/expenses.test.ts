import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import {
  createBudget,
  createExpense,
  createLedgerServices,
  readCategoryByName,
  listAlertTitles,
  listStoredExpenses,
} from '../../__tests__/ledgerFixtures';
import { removeCategory } from '../categoryOperations';
import { listExpensesByMonth } from '../expenseListRepository';
import { removeExpense, restoreExpense } from '../expenseRemoval';
import { readLedgerOverview } from '../readLedgerOverview';
import { readSpendingTrend } from '../readSpendingTrend';
import { stopRecurringExpense } from '../recurringExpenseOperations';

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
});

describe('addExpense', () => {
  test.each([
    ['Pacific/Tongatapu', '00:30'],
    ['Pacific/Tongatapu', '23:30'],
    ['Pacific/Pitcairn', '00:30'],
    ['Pacific/Pitcairn', '23:30'],
  ])('uses the local date in %s at %s', async (timeZone, timeOfDay) => {
    setTimeZone(timeZone);
    jest.setSystemTime(new Date(`2027-08-31T${timeOfDay}:00`));

    expect(await createExpense(services)).toMatchObject({ date: '2027-08-31' });
  });

  test('stores a note as typed', async () => {
    const note = `Crème 寿司 🍣 "50%" o'clock`;

    expect(await createExpense(services, { note })).toMatchObject({ note });
  });

  test('makes its category the default of the next expense', async () => {
    const { categoryId } = await createExpense(services, { categoryName: 'Kids' });

    const overview = await readLedgerOverview(services.database, '2027-01');

    expect(overview.defaultCategoryId).toBe(categoryId);
  });
});

describe('restoreExpense', () => {
  test('restores the identical row', async () => {
    const expense = await createExpense(services, { note: 'Rent', frequency: 'monthly' });

    await restoreExpense(services, await removeExpense(services, expense.id));

    expect(await listStoredExpenses(services)).toEqual([expense]);
  });

  test('raises no second alert', async () => {
    await createBudget(services, 100_000);
    const expense = await createExpense(services, { amountCents: 85_000 });

    await restoreExpense(services, await removeExpense(services, expense.id));

    expect(listAlertTitles(services)).toEqual(['Budget warning']);
  });

  test('does not repeat an alert that was raised after the removal', async () => {
    await createBudget(services, 100_000);
    const expense = await createExpense(services, { amountCents: 1_000 });
    const snapshot = await removeExpense(services, expense.id);
    await createExpense(services, { amountCents: 85_000 });

    await restoreExpense(services, snapshot);

    expect(listAlertTitles(services)).toEqual(['Budget warning']);
  });

  test('restores a deleted category as archived', async () => {
    const expense = await createExpense(services, { categoryName: 'Kids' });
    const snapshot = await removeExpense(services, expense.id);
    await removeCategory(services, snapshot.category);

    await restoreExpense(services, snapshot);

    expect(await listStoredExpenses(services)).toEqual([expense]);
    expect(await readCategoryByName(services, 'Kids')).toMatchObject({ archived: 1 });
  });

  test('restores an occurrence whose recurring expense was stopped', async () => {
    const expense = await createExpense(services, { frequency: 'monthly' });
    const snapshot = await removeExpense(services, expense.id);
    await stopRecurringExpense(services, String(expense.recurringExpenseId));

    await restoreExpense(services, snapshot);

    expect(await listStoredExpenses(services)).toEqual([{ ...expense, recurringExpenseId: null }]);
  });
});

describe('totals', () => {
  beforeEach(async () => {
    await createExpense(services, { amountCents: 100, date: '2026-11-30' });
    await createExpense(services, { amountCents: 200, date: '2026-12-01' });
    await createExpense(services, { amountCents: 300, date: '2026-12-31' });
    await createExpense(services, { amountCents: 900, date: '2026-12-31', categoryName: 'Kids' });
    await createExpense(services, { amountCents: 600, date: '2027-01-01' });
  });

  test("sums a month's categories, largest first", async () => {
    expect(await readLedgerOverview(services.database, '2026-12')).toMatchObject({
      totalCents: 1_400,
      categorySpending: [
        { category: { name: 'Kids' }, totalCents: 900, expenseCount: 1 },
        { category: { name: 'Food' }, totalCents: 500, expenseCount: 2 },
      ],
    });
  });

  test('includes the expenses of later pages in dayTotalCents', async () => {
    const filter = { categoryId: null, date: null };
    const bounds = { limit: 1, offset: 0 };

    expect(await listExpensesByMonth(services.database, '2026-12', filter, bounds)).toMatchObject([
      { amountCents: 900, dayTotalCents: 1_200 },
    ]);
  });

  test('sums the twelve months of the trend', async () => {
    const trend = await readSpendingTrend(services.database, '2027-01', '2027-01');

    expect(trend).toMatchObject({ startMonth: '2026-02', totalCents: 2_100 });
  });

  test('averages the trend over the finished months that have expenses', async () => {
    const trend = await readSpendingTrend(services.database, '2027-01', '2027-01');

    expect(trend.averageCents).toBe(750);
  });

  test('has no average before the first month with expenses is finished', async () => {
    const trend = await readSpendingTrend(services.database, '2026-11', '2026-11');

    expect(trend.averageCents).toBeNull();
  });
});
