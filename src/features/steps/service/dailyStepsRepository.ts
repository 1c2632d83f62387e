import { queryOptionalRow, queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { DateRange, LocalDate, Timestamp } from '../../../types/calendar';
import type { StepCountSource } from '../types';

interface DailyStepsRow {
  date: LocalDate;
  steps: number;
  source: StepCountSource;
  pointsAwarded: number;
}

export async function readDailyStepsByDate(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<Map<LocalDate, DailyStepsRow>> {
  const rows = await executor.queryRows<DailyStepsRow>(
    'SELECT date, steps, source, pointsAwarded FROM dailySteps WHERE date BETWEEN ? AND ?',
    [startDate, endDate],
  );
  return new Map(rows.map(row => [row.date, row]));
}

export function saveDailySteps(
  executor: SqlExecutor,
  { date, steps, source, pointsAwarded, updatedAt }: DailyStepsRow & { updatedAt: Timestamp },
): Promise<void> {
  return executor.executeStatement(
    `INSERT INTO dailySteps (date, steps, source, pointsAwarded, updatedAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (date) DO UPDATE SET steps = excluded.steps, source = excluded.source,
       pointsAwarded = excluded.pointsAwarded, updatedAt = excluded.updatedAt`,
    [date, steps, source, pointsAwarded, updatedAt],
  );
}

export async function readBlessingBalance(executor: SqlExecutor): Promise<number> {
  const { balance } = await queryRequiredRow<{ balance: number }>(
    executor,
    'SELECT coalesce(sum(pointsAwarded), 0) AS balance FROM dailySteps',
  );
  return balance;
}

/** Skips a row without steps or points, which a deleted workout leaves behind. */
export async function findFirstActiveDate(executor: SqlExecutor): Promise<LocalDate | null> {
  const { date } = await queryRequiredRow<{ date: LocalDate | null }>(
    executor,
    'SELECT min(date) AS date FROM dailySteps WHERE steps > 0 OR pointsAwarded > 0',
  );
  return date;
}

/** Leaves out `today`, whose row the live count can write without a sync. */
export async function findLastHealthDate(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<LocalDate | null> {
  const row = await queryOptionalRow<{ date: LocalDate }>(
    executor,
    "SELECT date FROM dailySteps WHERE source = 'health' AND date < ? ORDER BY date DESC LIMIT 1",
    [today],
  );
  return row?.date ?? null;
}
