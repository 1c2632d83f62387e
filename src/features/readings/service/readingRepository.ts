import { queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { DateRange, LocalDate, Timestamp } from '../../../types/calendar';
import type { Reading, TemperatureRange } from '../types';
import { FEVER_THRESHOLD_C } from '../utils/feverRules';

/** Lists the readings taken at or after `startTimestamp`, newest first. */
export function listReadingsSince(
  executor: SqlExecutor,
  startTimestamp: Timestamp,
): Promise<Reading[]> {
  return executor.queryRows<Reading>(
    'SELECT * FROM readings WHERE takenAt >= ? ORDER BY takenAt DESC, rowid DESC',
    [startTimestamp],
  );
}

/** Lists the dates that have a feverish or "unwell" reading, in ascending order. */
export async function listSickDates(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<LocalDate[]> {
  const rows = await executor.queryRows<{ date: LocalDate }>(
    `SELECT DISTINCT date FROM readings
     WHERE date BETWEEN ? AND ? AND (tempC >= ? OR feeling = 'unwell')
     ORDER BY date`,
    [startDate, endDate, FEVER_THRESHOLD_C],
  );
  return rows.map(row => row.date);
}

export function readTemperatureRange(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<TemperatureRange> {
  return queryRequiredRow<TemperatureRange>(
    executor,
    'SELECT min(tempC) AS tempMin, max(tempC) AS tempMax FROM readings WHERE date BETWEEN ? AND ?',
    [startDate, endDate],
  );
}
