import { createPlaceholders } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { LocalDate } from '../../../types/calendar';

/** The result of one press on "Mark worn". */
export interface WearRecord {
  date: LocalDate;
  itemIds: string[];
  /** `null` for a single item. */
  outfitId: string | null;
}

async function updateWearSummaries(executor: SqlExecutor, { itemIds, outfitId }: WearRecord) {
  await executor.executeStatement(
    `UPDATE clothingItems
     SET (wearCount, lastWornAt) =
       (SELECT count(DISTINCT date), max(date) FROM wears WHERE itemId = clothingItems.id)
     WHERE id IN (${createPlaceholders(itemIds.length)})`,
    itemIds,
  );
  if (outfitId === null) return;
  await executor.executeStatement(
    'UPDATE outfits SET wornOn = (SELECT max(date) FROM wears WHERE outfitId = ?) WHERE id = ?',
    [outfitId, outfitId],
  );
}

/** Skips the members of `record.itemIds` that have been deleted. */
export async function insertWears(executor: SqlExecutor, record: WearRecord): Promise<void> {
  const { date, itemIds, outfitId } = record;
  await executor.executeStatement(
    `INSERT INTO wears (itemId, date, outfitId)
     SELECT id, ?, ? FROM clothingItems
     WHERE id IN (${createPlaceholders(itemIds.length)}) AND NOT EXISTS
       (SELECT 1 FROM wears WHERE itemId = clothingItems.id AND date = ? AND outfitId IS ?)`,
    [date, outfitId, ...itemIds, date, outfitId],
  );
  await updateWearSummaries(executor, record);
}

/**
 * For an outfit, keeps the wears that other outfits gave its items on that date.
 * For a single item, deletes all of that date's wears.
 */
export async function deleteWears(executor: SqlExecutor, record: WearRecord): Promise<void> {
  const { date, itemIds, outfitId } = record;
  await executor.executeStatement(
    `DELETE FROM wears
     WHERE itemId IN (${createPlaceholders(itemIds.length)}) AND date = ?
       AND (? IS NULL OR outfitId = ?)`,
    [...itemIds, date, outfitId, outfitId],
  );
  await updateWearSummaries(executor, record);
}

export async function listRecentWearDates(
  executor: SqlExecutor,
  itemId: string,
  limit: number,
): Promise<LocalDate[]> {
  const rows = await executor.queryRows<{ date: LocalDate }>(
    'SELECT DISTINCT date FROM wears WHERE itemId = ? ORDER BY date DESC LIMIT ?',
    [itemId, limit],
  );
  return rows.map(row => row.date);
}
