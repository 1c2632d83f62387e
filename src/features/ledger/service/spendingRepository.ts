import { queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { DateRange, LocalDate, LocalMonth } from '../../../types/calendar';
import type { DailySpending } from '../types';

export async function readTotalCents(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<number> {
  const { totalCents } = await queryRequiredRow<{ totalCents: number }>(
    executor,
    'SELECT coalesce(sum(amountCents), 0) AS totalCents FROM expenses WHERE date BETWEEN ? AND ?',
    [startDate, endDate],
  );
  return totalCents;
}

export function listDailySpending(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<DailySpending[]> {
  return executor.queryRows(
    `SELECT date, categoryId, sum(amountCents) AS totalCents, count(*) AS expenseCount
     FROM expenses WHERE date BETWEEN ? AND ?
     GROUP BY date, categoryId`,
    [startDate, endDate],
  );
}

/** Omits months without expenses. */
export function listMonthlyTotals(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<{ month: LocalMonth; totalCents: number }[]> {
  return executor.queryRows(
    `SELECT substr(date, 1, 7) AS month, sum(amountCents) AS totalCents
     FROM expenses WHERE date BETWEEN ? AND ?
     GROUP BY month`,
    [startDate, endDate],
  );
}

/** Returns `null` if there are no expenses. */
export async function readLatestExpenseDate(executor: SqlExecutor): Promise<LocalDate | null> {
  const { date } = await queryRequiredRow<{ date: LocalDate | null }>(
    executor,
    'SELECT max(date) AS date FROM expenses',
  );
  return date;
}
