import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { LocalDate } from '../../../types/calendar';
import { getCurrentDate, getCurrentTimestamp, shiftDate } from '../../../utils/dates';
import { countFinishedPeriods, listFinishedPeriods, REPORT_PERIODS } from '../utils/reportPeriods';
import {
  countReports,
  deleteReportsEndingOutside,
  findFirstDataDate,
  insertReports,
  listReportStartDates,
} from './reportRepository';

/** Keeps one record with a mistyped year from creating centuries of empty reports. */
const MIN_REPORT_DATE: LocalDate = '2000-01-01';

/**
 * Leaves exactly one report per finished week and month since the first data.
 * Resolves with `true` on a change.
 */
export async function generateReports(
  transaction: SqlExecutor,
  { clock, generateId }: Services,
): Promise<boolean> {
  const today = getCurrentDate(clock);
  const firstDataDate = (await findFirstDataDate(transaction)) ?? today;
  const startDate = firstDataDate > MIN_REPORT_DATE ? firstDataDate : MIN_REPORT_DATE;
  const reportedRange = { startDate, endDate: shiftDate(today, -1) };

  // The schema allows only distinct, whole periods, so equal counts mean that none is missing.
  const expectedCount = countFinishedPeriods(startDate, today);
  const { totalCount, inRangeCount } = await countReports(transaction, reportedRange);
  if (totalCount === expectedCount && inRangeCount === expectedCount) return false;

  await deleteReportsEndingOutside(transaction, reportedRange);
  const createdAt = getCurrentTimestamp(clock);
  for (const period of REPORT_PERIODS) {
    const storedStartDates = new Set(await listReportStartDates(transaction, period));
    const missingRows = listFinishedPeriods(period, startDate, today)
      .filter(range => !storedStartDates.has(range.startDate))
      .map(range => ({
        id: generateId(),
        period,
        periodStart: range.startDate,
        periodEnd: range.endDate,
        createdAt,
      }));
    await insertReports(transaction, missingRows);
  }
  return true;
}
