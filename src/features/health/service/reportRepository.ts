import {
  createPlaceholders,
  insertRows,
  queryOptionalRow,
  queryRequiredRow,
} from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { DateRange, LocalDate, Timestamp } from '../../../types/calendar';
import type { PageBounds } from '../../../types/paging';
import type { ReportPeriod, ReportSummary } from '../types';

interface ReportRow {
  id: string;
  period: ReportPeriod;
  periodStart: LocalDate;
  periodEnd: LocalDate;
  createdAt: Timestamp;
}

const SELECT_SUMMARIES = `
  SELECT id, period, periodStart,
    (SELECT round(avg(steps)) FROM dailySteps
     WHERE date BETWEEN periodStart AND periodEnd AND steps > 0) AS avgSteps,
    (SELECT count(*) FROM workouts WHERE date BETWEEN periodStart AND periodEnd) AS totalWorkouts,
    (SELECT count(*) FROM readings WHERE date BETWEEN periodStart AND periodEnd) AS readingCount
  FROM reports`;

/** Lists the reports of `periods`, the latest to end first. */
export function listReportSummaries(
  executor: SqlExecutor,
  periods: readonly ReportPeriod[],
  { limit, offset }: PageBounds,
): Promise<ReportSummary[]> {
  return executor.queryRows(
    `${SELECT_SUMMARIES} WHERE period IN (${createPlaceholders(periods.length)})
     ORDER BY periodEnd DESC, period DESC LIMIT ? OFFSET ?`,
    [...periods, limit, offset],
  );
}

export function findReportSummary(
  executor: SqlExecutor,
  period: ReportPeriod,
  periodEnd: LocalDate,
): Promise<ReportSummary | null> {
  const sql = `${SELECT_SUMMARIES} WHERE periodEnd = ? AND period = ?`;
  return queryOptionalRow(executor, sql, [periodEnd, period]);
}

/** Returns the earliest date with steps, a workout or a reading. */
export async function findFirstDataDate(executor: SqlExecutor): Promise<LocalDate | null> {
  const { date } = await queryRequiredRow<{ date: LocalDate | null }>(
    executor,
    `SELECT min(date) AS date FROM (
       SELECT min(date) AS date FROM dailySteps WHERE steps > 0
       UNION ALL SELECT min(date) FROM workouts
       UNION ALL SELECT min(date) FROM readings
     )`,
  );
  return date;
}

/** Counts all reports, and those whose period ends from `startDate` to `endDate`. */
export function countReports(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<{ totalCount: number; inRangeCount: number }> {
  return queryRequiredRow(
    executor,
    `SELECT (SELECT count(*) FROM reports) AS totalCount,
       (SELECT count(*) FROM reports WHERE periodEnd BETWEEN ? AND ?) AS inRangeCount`,
    [startDate, endDate],
  );
}

export async function listReportStartDates(
  executor: SqlExecutor,
  period: ReportPeriod,
): Promise<LocalDate[]> {
  const rows = await executor.queryRows<Pick<ReportRow, 'periodStart'>>(
    'SELECT periodStart FROM reports WHERE period = ?',
    [period],
  );
  return rows.map(row => row.periodStart);
}

export function insertReports(executor: SqlExecutor, rows: readonly ReportRow[]): Promise<void> {
  return insertRows(executor, 'reports', rows);
}

export function deleteReportsEndingOutside(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<void> {
  const sql = 'DELETE FROM reports WHERE periodEnd NOT BETWEEN ? AND ?';
  return executor.executeStatement(sql, [startDate, endDate]);
}
