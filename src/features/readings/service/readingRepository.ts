import { queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { DateRange, LocalDate, Timestamp } from '../../../types/calendar';
import type { PageBounds } from '../../../types/paging';
import type { Reading, TemperatureRange } from '../types';
import { FEVER_THRESHOLD_C } from '../utils/feverRules';

const NEWEST_FIRST = 'ORDER BY takenAt DESC, rowid DESC';

/** Inserts `reading`, or replaces the stored reading that has its `id`. */
export function upsertReading(executor: SqlExecutor, reading: Reading): Promise<void> {
  const { id, takenAt, date, tempC, feeling, note } = reading;
  return executor.executeStatement(
    `INSERT OR REPLACE INTO readings (id, takenAt, date, tempC, feeling, note)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, takenAt, date, tempC, feeling, note],
  );
}

export function deleteReadingById(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM readings WHERE id = ?', [id]);
}

/** Lists the latest reading and, if it lacks a temperature or a feeling, the latest that has it. */
export async function listLatestReadings(executor: SqlExecutor): Promise<Reading[]> {
  const [latestReading] = await listReadings(executor, { limit: 1, offset: 0 });
  if (!latestReading) return [];
  if (latestReading.tempC !== null && latestReading.feeling !== null) return [latestReading];

  const missingColumn = latestReading.tempC === null ? 'tempC' : 'feeling';
  const earlierReadings = await executor.queryRows<Reading>(
    `SELECT * FROM readings WHERE ${missingColumn} IS NOT NULL ${NEWEST_FIRST} LIMIT 1`,
  );
  return [latestReading, ...earlierReadings];
}

export function listReadings(
  executor: SqlExecutor,
  { limit, offset }: PageBounds,
): Promise<Reading[]> {
  return executor.queryRows<Reading>(`SELECT * FROM readings ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
    limit,
    offset,
  ]);
}

/** Lists the readings taken at or after `startTimestamp`, newest first. */
export function listReadingsSince(
  executor: SqlExecutor,
  startTimestamp: Timestamp,
): Promise<Reading[]> {
  return executor.queryRows<Reading>(`SELECT * FROM readings WHERE takenAt >= ? ${NEWEST_FIRST}`, [
    startTimestamp,
  ]);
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
