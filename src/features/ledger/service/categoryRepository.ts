import { insertRows, queryOptionalRow, queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { Category } from '../types';

/** Selects `CategoryColumns` in a query that joins `categories`. */
export const CATEGORY_COLUMNS =
  'categories.name AS categoryName, categories.color AS categoryColor, categories.icon AS categoryIcon';

/** Includes archived categories. */
export function listCategories(executor: SqlExecutor): Promise<Category[]> {
  return executor.queryRows('SELECT * FROM categories ORDER BY sortOrder');
}

export function readCategory(executor: SqlExecutor, id: string): Promise<Category> {
  return queryRequiredRow(executor, 'SELECT * FROM categories WHERE id = ?', [id]);
}

export function insertCategory(executor: SqlExecutor, category: Category): Promise<void> {
  return insertRows(executor, 'categories', [category]);
}

export function updateCategory(
  executor: SqlExecutor,
  { id, name, color, icon, archived }: Omit<Category, 'sortOrder'>,
): Promise<void> {
  return executor.executeStatement(
    'UPDATE categories SET name = ?, color = ?, icon = ?, archived = ? WHERE id = ?',
    [name, color, icon, archived, id],
  );
}

export function deleteCategory(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM categories WHERE id = ?', [id]);
}

export async function isCategoryInUse(executor: SqlExecutor, id: string): Promise<boolean> {
  const row = await queryOptionalRow(
    executor,
    `SELECT 1 FROM expenses WHERE categoryId = ?
     UNION ALL SELECT 1 FROM recurringExpenses WHERE categoryId = ?
     LIMIT 1`,
    [id, id],
  );
  return row !== null;
}
