import { insertRows } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { DateRange, LocalDate } from '../../../types/calendar';
import { getCurrentTimestamp } from '../../../utils/dates';
import type { BlessingReason } from '../types';

interface BlessingEntry {
  date: LocalDate;
  reason: BlessingReason;
  points: number;
}

export function listBlessingEntries(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<BlessingEntry[]> {
  return executor.queryRows(
    'SELECT date, reason, points FROM blessingLedger WHERE date BETWEEN ? AND ?',
    [startDate, endDate],
  );
}

/** Replaces the entry with the same `date` and `reason`. An entry of 0 points is not stored. */
export async function replaceBlessingEntry(
  transaction: SqlExecutor,
  { clock, generateId }: Services,
  entry: BlessingEntry,
): Promise<void> {
  await transaction.executeStatement('DELETE FROM blessingLedger WHERE date = ? AND reason = ?', [
    entry.date,
    entry.reason,
  ]);
  if (entry.points === 0) return;
  await insertRows(transaction, 'blessingLedger', [
    { ...entry, id: generateId(), createdAt: getCurrentTimestamp(clock) },
  ]);
}
