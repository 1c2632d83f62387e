import type { SqlExecutor } from '../../../../services/Database';
import { createLedgerServices } from '../../__tests__/ledgerFixtures';
import { isCategoryInUse } from '../categoryRepository';
import { listExpensesByMonth, listRecentExpenses } from '../expenseListRepository';
import { listDailySpending, listMonthlyTotals, readTotalCents } from '../spendingRepository';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-31' };
const FILTER = { categoryId: 'food', date: null };
const BOUNDS = { limit: 60, offset: 0 };

type RunQuery = (executor: SqlExecutor) => Promise<unknown>;

async function explainQuery(runQuery: RunQuery): Promise<string[]> {
  const { database } = await createLedgerServices();
  const querySpy = jest.spyOn(database, 'queryRows');
  await runQuery(database);
  const [sql, parameters] = querySpy.mock.lastCall ?? [];
  const steps = await database.queryRows<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );
  return steps.map(step => step.detail);
}

test.each<[string, RunQuery]>([
  ['readTotalCents', executor => readTotalCents(executor, RANGE)],
  ['listDailySpending', executor => listDailySpending(executor, RANGE)],
  ['listMonthlyTotals', executor => listMonthlyTotals(executor, RANGE)],
  ['listExpensesByMonth', executor => listExpensesByMonth(executor, '2027-01', FILTER, BOUNDS)],
])('%s reads only its range of dates', async (_name, runQuery) => {
  expect(await explainQuery(runQuery)).toContain(
    'SEARCH expenses USING INDEX expensesByDate (date>? AND date<?)',
  );
});

test('listRecentExpenses follows the date index without sorting', async () => {
  expect(await explainQuery(listRecentExpenses)).toEqual([
    'SCAN expenses USING INDEX expensesByDate',
  ]);
});

test('isCategoryInUse uses the category index', async () => {
  expect(await explainQuery(executor => isCategoryInUse(executor, 'food'))).toContain(
    'SEARCH expenses USING COVERING INDEX expensesByCategory (categoryId=?)',
  );
});
