import type { SqlExecutor } from '../../../services/Database';
import type { LocalMonth } from '../../../types/calendar';
import { getMonthRange, shiftMonth } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import { listMonthlyTotals } from './spendingRepository';

export const TREND_MONTH_COUNT = 12;

/** Reads the twelve months that end with `endMonth`. The average is over those that have expenses. */
export async function readSpendingTrend(executor: SqlExecutor, endMonth: LocalMonth) {
  const startMonth = shiftMonth(endMonth, 1 - TREND_MONTH_COUNT);
  const rows = await listMonthlyTotals(executor, {
    startDate: getMonthRange(startMonth).startDate,
    endDate: getMonthRange(endMonth).endDate,
  });
  const totalCents = sumNumbers(rows.map(row => row.totalCents));

  return {
    startMonth,
    endMonth,
    totalCents,
    averageCents: Math.round(totalCents / Math.max(1, rows.length)),
    monthlyTotals: Array.from({ length: TREND_MONTH_COUNT }, (_, monthOffset) => {
      const month = shiftMonth(startMonth, monthOffset);
      return rows.find(row => row.month === month) ?? { month, totalCents: 0 };
    }),
  };
}

export type SpendingTrend = Awaited<ReturnType<typeof readSpendingTrend>>;
