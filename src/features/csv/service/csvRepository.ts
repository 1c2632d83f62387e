import type { SqlExecutor } from '../../../services/Database';
import type { DateRange, LocalMonth } from '../../../types/calendar';
import type { Expense, SpendingTotal } from '../../ledger/types';

const EXPORT_PAGE_SIZE = 2_000;

interface ExportedExpense extends Pick<Expense, 'date' | 'createdAt' | 'amountCents' | 'note'> {
  rowId: number;
  categoryName: string;
}

/** Returns the page that follows `lastExpense`, oldest first. */
export function listExportPage(
  executor: SqlExecutor,
  lastExpense?: ExportedExpense,
): Promise<ExportedExpense[]> {
  const { date = '', createdAt = '', rowId = 0 } = lastExpense ?? {};
  return executor.queryRows(
    `SELECT expenses.rowid AS rowId, date, createdAt, amountCents, note, name AS categoryName
     FROM expenses JOIN categories ON categories.id = categoryId
     WHERE (date, createdAt, expenses.rowid) > (?, ?, ?)
     ORDER BY date, createdAt, expenses.rowid
     LIMIT ?`,
    [date, createdAt, rowId, EXPORT_PAGE_SIZE],
  );
}

export function countExpensesByDateAndAmount(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<(Pick<Expense, 'date' | 'amountCents'> & { expenseCount: number })[]> {
  return executor.queryRows(
    `SELECT date, amountCents, count(*) AS expenseCount FROM expenses
     WHERE date BETWEEN ? AND ?
     GROUP BY date, amountCents`,
    [startDate, endDate],
  );
}

/** Ignores the `ids` of expenses that no longer exist. */
export function sumExpensesByMonth(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<(SpendingTotal & { month: LocalMonth })[]> {
  return executor.queryRows(
    `SELECT substr(date, 1, 7) AS month, count(*) AS expenseCount, sum(amountCents) AS totalCents
     FROM expenses WHERE id IN (SELECT value FROM json_each(?))
     GROUP BY month`,
    [JSON.stringify(ids)],
  );
}
