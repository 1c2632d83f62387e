import type { SqlExecutor } from '../../../services/Database';
import type { LocalMonth } from '../../../types/calendar';
import { getMonthRange } from '../../../utils/dates';
import { sumUpcomingCents } from '../utils/recurrence';
import { listCategorySpending, sumSpending } from '../utils/spendingTotals';
import { readBudget, readBudgetAlert } from './budgetRepository';
import { hasRemovedExpenseState } from './ledgerDeviceState';
import { readEntryOptions } from './readEntryOptions';
import { listRecurringExpenses } from './recurringExpenseRepository';
import { listDailySpending, readLatestExpenseDate } from './spendingRepository';

/** Reads the figures of `month`, and the data of the entry form so that it opens without a query. */
export async function readLedgerOverview(executor: SqlExecutor, month: LocalMonth) {
  const range = getMonthRange(month);
  const entryOptions = await readEntryOptions(executor);
  const dailySpending = await listDailySpending(executor, range);
  const recurringExpenses = await listRecurringExpenses(executor);
  const latestExpenseDate = await readLatestExpenseDate(executor);

  return {
    month,
    ...entryOptions,
    dailySpending,
    categorySpending: listCategorySpending(dailySpending, entryOptions.categories),
    ...sumSpending(dailySpending),
    budget: await readBudget(executor, month),
    alert: await readBudgetAlert(executor, month),
    hasRecurringExpenses: recurringExpenses.length > 0,
    upcomingCents: sumUpcomingCents(recurringExpenses, range),
    latestExpenseDate,
    hasEverHadExpense:
      latestExpenseDate !== null || (await hasRemovedExpenseState.readValue(executor)),
  };
}

export type LedgerOverview = Awaited<ReturnType<typeof readLedgerOverview>>;
