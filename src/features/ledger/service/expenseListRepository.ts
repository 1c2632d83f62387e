import type { SqlExecutor } from '../../../services/Database';
import type { LocalMonth } from '../../../types/calendar';
import type { PageBounds } from '../../../types/paging';
import { getMonthRange } from '../../../utils/dates';
import type { ExpenseDetails, ExpenseFilter, ListedExpense } from '../types';
import { CATEGORY_COLUMNS } from './categoryRepository';

const RECENT_EXPENSE_COUNT = 200;

/** `rowid` orders the expenses of one batch, which share `createdAt`. The date index covers all three. */
export const NEWEST_FIRST_ORDER = 'date DESC, createdAt DESC, expenses.rowid DESC';

/** `dayTotalCents` covers all of the date's matching expenses, including those on other pages. */
export type MonthListExpense = ListedExpense & { dayTotalCents: number };

export function listExpensesByMonth(
  executor: SqlExecutor,
  month: LocalMonth,
  { categoryId, date }: ExpenseFilter,
  { limit, offset }: PageBounds,
): Promise<MonthListExpense[]> {
  const { startDate, endDate } = getMonthRange(month);
  return executor.queryRows(
    `SELECT expenses.*, ${CATEGORY_COLUMNS}, sum(amountCents) OVER (PARTITION BY date) AS dayTotalCents
     FROM expenses JOIN categories ON categories.id = categoryId
     WHERE date BETWEEN ? AND ? AND categoryId = coalesce(?, categoryId)
     ORDER BY ${NEWEST_FIRST_ORDER}
     LIMIT ? OFFSET ?`,
    [date ?? startDate, date ?? endDate, categoryId, limit, offset],
  );
}

/** Returns the latest expenses that no recurring expense posted, newest first. */
export function listRecentExpenses(executor: SqlExecutor): Promise<ExpenseDetails[]> {
  return executor.queryRows(
    `SELECT amountCents, categoryId, note FROM expenses
     WHERE recurringExpenseId IS NULL
     ORDER BY ${NEWEST_FIRST_ORDER}
     LIMIT ?`,
    [RECENT_EXPENSE_COUNT],
  );
}
