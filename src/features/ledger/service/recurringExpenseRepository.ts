import { insertRows, queryOptionalRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { CategoryColumns, RecurringExpense } from '../types';
import { CATEGORY_COLUMNS } from './categoryRepository';

export function listRecurringExpenses(
  executor: SqlExecutor,
): Promise<(RecurringExpense & CategoryColumns)[]> {
  return executor.queryRows(
    `SELECT recurringExpenses.*, ${CATEGORY_COLUMNS}
     FROM recurringExpenses JOIN categories ON categories.id = categoryId
     ORDER BY nextDueDate, note`,
  );
}

export function findRecurringExpense(
  executor: SqlExecutor,
  id: string | null,
): Promise<RecurringExpense | null> {
  return queryOptionalRow(executor, 'SELECT * FROM recurringExpenses WHERE id = ?', [id]);
}

export function insertRecurringExpense(
  executor: SqlExecutor,
  { id, amountCents, categoryId, note, frequency, anchorDate, nextDueDate }: RecurringExpense,
): Promise<void> {
  return insertRows(executor, 'recurringExpenses', [
    { id, amountCents, categoryId, note, frequency, anchorDate, nextDueDate },
  ]);
}

export function updateRecurringExpense(
  executor: SqlExecutor,
  { id, amountCents, categoryId, note, frequency, anchorDate, nextDueDate }: RecurringExpense,
): Promise<void> {
  return executor.executeStatement(
    `UPDATE recurringExpenses
     SET amountCents = ?, categoryId = ?, note = ?, frequency = ?, anchorDate = ?, nextDueDate = ?
     WHERE id = ?`,
    [amountCents, categoryId, note, frequency, anchorDate, nextDueDate, id],
  );
}

/** The expenses that it posted stay. */
export function deleteRecurringExpense(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM recurringExpenses WHERE id = ?', [id]);
}
