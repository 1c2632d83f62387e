import { queryOptionalRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { LocalDate, Timestamp } from '../../../types/calendar';
import type { PageBounds } from '../../../types/paging';
import type { Outfit, SavedOutfit, Season } from '../types';
import { sortOutfitItems } from '../utils/sortOutfitItems';
import { listItemsByIds } from './itemRepository';

interface OutfitRow {
  id: string;
  itemIds: string;
  season: Season;
  saved: 0 | 1;
  wornOn: LocalDate | null;
}

export function serializeItemIds(itemIds: readonly string[]): string {
  return JSON.stringify([...itemIds].sort());
}

export function findOutfitRow(executor: SqlExecutor, itemIds: readonly string[]) {
  return queryOptionalRow<OutfitRow>(executor, 'SELECT * FROM outfits WHERE itemIds = ?', [
    serializeItemIds(itemIds),
  ]);
}

/** Returns the id of the row for `outfit`, after inserting it as `newId` if it has none. */
export async function findOrInsertOutfit(
  executor: SqlExecutor,
  outfit: Outfit,
  newId: string,
): Promise<string> {
  const existingRow = await findOutfitRow(executor, outfit.itemIds);
  if (existingRow) return existingRow.id;
  await executor.executeStatement(
    'INSERT INTO outfits (id, itemIds, season, saved) VALUES (?, ?, ?, 0)',
    [newId, serializeItemIds(outfit.itemIds), outfit.season],
  );
  return newId;
}

/** Lists the most recently saved outfits first. */
export async function listSavedOutfits(
  executor: SqlExecutor,
  { limit, offset }: PageBounds,
): Promise<SavedOutfit[]> {
  const rows = await executor.queryRows<Omit<OutfitRow, 'saved'>>(
    `SELECT id, itemIds, season, wornOn FROM outfits WHERE saved = 1
     ORDER BY savedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  const outfits = rows.map(row => ({
    ...row,
    itemIds: (JSON.parse(row.itemIds) as unknown[]).map(String),
  }));
  const allItemIds = outfits.flatMap(outfit => outfit.itemIds);
  const items = sortOutfitItems(await listItemsByIds(executor, allItemIds));
  return outfits.map(outfit => ({
    ...outfit,
    items: items.filter(item => outfit.itemIds.includes(item.id)),
  }));
}

/** Does nothing to an outfit that is already saved. */
export function setOutfitSaved(
  executor: SqlExecutor,
  { id, season, savedAt }: { id: string; season: Season; savedAt: Timestamp },
): Promise<void> {
  return executor.executeStatement(
    'UPDATE outfits SET saved = 1, season = ?, savedAt = ? WHERE id = ? AND saved = 0',
    [season, savedAt, id],
  );
}

export function clearOutfitSaved(executor: SqlExecutor, id: string): Promise<void> {
  const sql = 'UPDATE outfits SET saved = 0, savedAt = NULL WHERE id = ?';
  return executor.executeStatement(sql, [id]);
}

/** Deletes the outfit if it is neither saved nor part of the wear history. */
export function deleteUnusedOutfit(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement(
    `DELETE FROM outfits
     WHERE id = ? AND saved = 0 AND NOT EXISTS (SELECT 1 FROM wears WHERE outfitId = outfits.id)`,
    [id],
  );
}
