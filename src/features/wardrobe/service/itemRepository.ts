import {
  createPlaceholders,
  insertRows,
  queryOptionalRow,
  queryRequiredRow,
} from '../../../database/queries';
import type { SqlExecutor, SqlValue } from '../../../services/Database';
import type { PageBounds } from '../../../types/paging';
import { SEASON_TAGS, type ClothingItem, type ItemFilter, type ItemSortOrder } from '../types';

type ItemRow = Omit<ClothingItem, 'seasons'> & { seasons: string };

/** Each order matches an index. rowid makes it total, so that pages do not overlap. */
const ORDER_CLAUSES: Record<ItemSortOrder, string> = {
  newest: 'createdAt DESC, rowid DESC',
  leastWorn: 'wearCount, lastWornAt, rowid',
};

function parseItemRow(row: ItemRow): ClothingItem {
  // The schema cannot check the elements of the array, which a restored file may have changed.
  const storedTags = JSON.parse(row.seasons) as unknown[];
  return { ...row, seasons: SEASON_TAGS.filter(tag => storedTags.includes(tag)) };
}

async function queryItems(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
) {
  const sql = `SELECT * FROM clothingItems ${clauses}`;
  return (await executor.queryRows<ItemRow>(sql, parameters)).map(parseItemRow);
}

export function listAllItems(executor: SqlExecutor): Promise<ClothingItem[]> {
  return queryItems(executor, 'ORDER BY rowid');
}

/** All-season items match every season. */
export function listFilteredItems(
  executor: SqlExecutor,
  { season, type, sortOrder }: ItemFilter,
  { limit, offset }: PageBounds,
): Promise<ClothingItem[]> {
  return queryItems(
    executor,
    `WHERE (? IS NULL OR type = ?)
       AND (? IS NULL OR instr(seasons, ?) OR instr(seasons, 'all-season'))
     ORDER BY ${ORDER_CLAUSES[sortOrder]} LIMIT ? OFFSET ?`,
    [type, type, season, season, limit, offset],
  );
}

export function listItemsByIds(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<ClothingItem[]> {
  return queryItems(executor, `WHERE id IN (${createPlaceholders(itemIds.length)})`, itemIds);
}

export async function findItem(executor: SqlExecutor, id: string): Promise<ClothingItem | null> {
  const [item] = await listItemsByIds(executor, [id]);
  return item ?? null;
}

export async function countItems(executor: SqlExecutor): Promise<number> {
  const { itemCount } = await queryRequiredRow<{ itemCount: number }>(
    executor,
    'SELECT count(*) AS itemCount FROM clothingItems',
  );
  return itemCount;
}

export async function isPhotoReferenced(executor: SqlExecutor, photoName: string) {
  const sql = 'SELECT id FROM clothingItems WHERE photoPath = ?';
  return (await queryOptionalRow(executor, sql, [photoName])) !== null;
}

export function insertItems(executor: SqlExecutor, items: readonly ClothingItem[]): Promise<void> {
  const rows = items.map((item): ItemRow => ({ ...item, seasons: JSON.stringify(item.seasons) }));
  return insertRows(executor, 'clothingItems', rows);
}

/** Leaves the wear summary and `createdAt` as they are stored. */
export function updateItemRow(executor: SqlExecutor, item: ClothingItem): Promise<void> {
  const { id, name, type, seasons, color, warmth, formality, notes, photoPath } = item;
  return executor.executeStatement(
    `UPDATE clothingItems
     SET name = ?, type = ?, seasons = ?, color = ?, warmth = ?, formality = ?, notes = ?,
       photoPath = ?
     WHERE id = ?`,
    [name, type, JSON.stringify(seasons), color, warmth, formality, notes, photoPath, id],
  );
}

export function deleteItemRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM clothingItems WHERE id = ?', [id]);
}
