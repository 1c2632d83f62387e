import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import {
  createBudget,
  createExpense,
  createLedgerServices,
  readCategoryByName,
  listAlertTitles,
  listStoredExpenses,
} from '../../__tests__/ledgerFixtures';
import type { Expense } from '../../types';
import { removeCategory } from '../categoryOperations';
import { editExpense } from '../expenseOperations';
import { removeExpense } from '../expenseRemoval';
import {
  editRecurringExpense,
  postDueExpenses,
  stopRecurringExpense,
} from '../recurringExpenseOperations';

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
});

function postOnDate(date: string) {
  jest.setSystemTime(new Date(`${date}T08:00:00`));
  return postDueExpenses(services);
}

async function listStoredDates() {
  return (await listStoredExpenses(services)).map(expense => expense.date);
}

function changeMonthlyAmount(expense: Expense, amountCents: number) {
  const id = String(expense.recurringExpenseId);
  return editRecurringExpense(services, {
    ...expense,
    id,
    amountCents,
    frequency: 'monthly',
    nextDueDate: null,
  });
}

test('posts every missed date after months away', async () => {
  await createExpense(services, { date: '2026-12-31', frequency: 'monthly' });

  await postOnDate('2027-04-01');

  expect(await listStoredDates()).toEqual(['2026-12-31', '2027-01-31', '2027-02-28', '2027-03-31']);
});

test('posts a date once for concurrent refreshes', async () => {
  await createExpense(services, { date: '2027-01-21', frequency: 'weekly' });

  await Promise.all([postOnDate('2027-01-28'), postOnDate('2027-01-28')]);

  expect(await listStoredDates()).toEqual(['2027-01-21', '2027-01-28']);
});

test('posts a date once when the clock goes back and forward again', async () => {
  await createExpense(services, { date: '2027-01-21', frequency: 'weekly' });

  for (const date of ['2027-01-28', '2027-01-22', '2027-01-28']) await postOnDate(date);

  expect(await listStoredDates()).toEqual(['2027-01-21', '2027-01-28']);
});

test('posts a date at the next refresh after a failed commit', async () => {
  await createExpense(services, { date: '2027-01-21', frequency: 'weekly' });
  services.database.failNextCommit();
  await expect(postOnDate('2027-01-28')).rejects.toThrow('disk I/O error');

  await postOnDate('2027-01-29');

  expect(await listStoredDates()).toEqual(['2027-01-21', '2027-01-28']);
});

test('does not post a deleted occurrence again', async () => {
  await createExpense(services, { date: '2027-01-14', frequency: 'weekly' });
  for (const { id } of await listStoredExpenses(services)) await removeExpense(services, id);

  await postOnDate('2027-01-28');

  expect(await listStoredDates()).toEqual(['2027-01-28']);
});

test('posts the dates since a backdated start at once', async () => {
  await createExpense(services, { date: '2027-01-07', frequency: 'weekly' });

  expect(await listStoredDates()).toEqual(['2027-01-07', '2027-01-14', '2027-01-21']);
});

test('starts after today when an old expense is set to repeat', async () => {
  const expense = await createExpense(services, { date: '2026-10-05' });
  await editExpense(services, { ...expense, frequency: 'monthly' });

  await postOnDate('2027-02-05');

  expect(await listStoredDates()).toEqual(['2026-10-05', '2027-02-05']);
});

test('raises a budget alert for a posted occurrence', async () => {
  await createBudget(services, 100_000);
  await createExpense(services, { amountCents: 45_000, frequency: 'weekly' });

  await postOnDate('2027-01-28');

  expect(listAlertTitles(services)).toEqual(['Budget warning']);
});

test('applies an edited amount to later occurrences only', async () => {
  const expense = await createExpense(services, { amountCents: 1_000, frequency: 'monthly' });
  await changeMonthlyAmount(expense, 1_200);

  await postOnDate('2027-02-21');

  expect(await listStoredExpenses(services)).toMatchObject([
    { amountCents: 1_000 },
    { amountCents: 1_200 },
  ]);
});

test('returns to the 31st after an edit while 28 February is due', async () => {
  const expense = await createExpense(services, { date: '2026-12-31', frequency: 'monthly' });
  await postOnDate('2027-02-10');
  await changeMonthlyAmount(expense, 1_200);

  await postOnDate('2027-03-31');

  expect((await listStoredDates()).at(-1)).toBe('2027-03-31');
});

test('keeps past expenses and posts no more after a stop', async () => {
  const expense = await createExpense(services, { date: '2027-01-21', frequency: 'weekly' });
  await stopRecurringExpense(services, String(expense.recurringExpenseId));

  await postOnDate('2027-03-01');

  expect(await listStoredDates()).toEqual(['2027-01-21']);
});

test('archives a category that only a recurring expense uses', async () => {
  const expense = await createExpense(services, { categoryName: 'Kids', frequency: 'weekly' });
  const { category } = await removeExpense(services, expense.id);

  await removeCategory(services, category);

  expect(await readCategoryByName(services, 'Kids')).toMatchObject({ archived: 1 });
});
