import type { SqlExecutor } from '../../../services/Database';
import type { LocalMonth } from '../../../types/calendar';
import { getMonthRange } from '../../../utils/dates';
import type { Category } from '../types';
import { findFrequentExpenses } from '../utils/findFrequentExpenses';
import { sumUpcomingCents } from '../utils/recurrence';
import { listCategorySpending, sumSpending } from '../utils/spendingTotals';
import { readBudget, readBudgetAlert } from './budgetRepository';
import { listCategories } from './categoryRepository';
import { listRecentExpenses } from './expenseListRepository';
import { lastUsedCategoryState } from './lastUsedCategoryState';
import { listRecurringExpenses } from './recurringExpenseRepository';
import { listDailySpending, readLatestExpenseDate } from './spendingRepository';

async function readEntrySuggestions(executor: SqlExecutor, categories: readonly Category[]) {
  const activeIds = categories.filter(({ archived }) => !archived).map(({ id }) => id);
  const lastUsedId = await lastUsedCategoryState.readValue(executor);
  const recentExpenses = await listRecentExpenses(executor);
  return {
    defaultCategoryId: activeIds.find(id => id === lastUsedId) ?? activeIds[0],
    frequentExpenses: findFrequentExpenses(
      recentExpenses.filter(({ categoryId }) => activeIds.includes(categoryId)),
    ),
  };
}

/** Reads the figures of `month`, and the data of the entry form so that it opens without a query. */
export async function readLedgerOverview(executor: SqlExecutor, month: LocalMonth) {
  const range = getMonthRange(month);
  const categories = await listCategories(executor);
  const dailySpending = await listDailySpending(executor, range);
  const recurringExpenses = await listRecurringExpenses(executor);

  return {
    month,
    categories,
    dailySpending,
    categorySpending: listCategorySpending(dailySpending, categories),
    ...sumSpending(dailySpending),
    budget: await readBudget(executor, month),
    alert: await readBudgetAlert(executor, month),
    hasRecurringExpenses: recurringExpenses.length > 0,
    upcomingCents: sumUpcomingCents(recurringExpenses, range),
    latestExpenseDate: await readLatestExpenseDate(executor),
    ...(await readEntrySuggestions(executor, categories)),
  };
}

export type LedgerOverview = Awaited<ReturnType<typeof readLedgerOverview>>;
