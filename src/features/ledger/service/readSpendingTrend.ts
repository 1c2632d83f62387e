import type { SqlExecutor } from '../../../services/Database';
import type { LocalMonth } from '../../../types/calendar';
import { getMonthRange, shiftMonth } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import { listMonthlyTotals } from './spendingRepository';

export const TREND_MONTH_COUNT = 12;

/**
 * Reads the twelve months that end with `endMonth`. `averageCents` covers the finished months that
 * have expenses, and is `null` if there are none.
 */
export async function readSpendingTrend(
  executor: SqlExecutor,
  endMonth: LocalMonth,
  currentMonth: LocalMonth,
) {
  const startMonth = shiftMonth(endMonth, 1 - TREND_MONTH_COUNT);
  const rows = await listMonthlyTotals(executor, {
    startDate: getMonthRange(startMonth).startDate,
    endDate: getMonthRange(endMonth).endDate,
  });
  const finishedTotals = rows.filter(row => row.month < currentMonth).map(row => row.totalCents);

  return {
    startMonth,
    endMonth,
    totalCents: sumNumbers(rows.map(row => row.totalCents)),
    averageCents:
      finishedTotals.length > 0
        ? Math.round(sumNumbers(finishedTotals) / finishedTotals.length)
        : null,
    monthlyTotals: Array.from({ length: TREND_MONTH_COUNT }, (_, monthOffset) => {
      const month = shiftMonth(startMonth, monthOffset);
      return rows.find(row => row.month === month) ?? { month, totalCents: 0 };
    }),
  };
}

export type SpendingTrend = Awaited<ReturnType<typeof readSpendingTrend>>;
