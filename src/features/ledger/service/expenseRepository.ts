import { insertRows, queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import { getCurrentTimestamp } from '../../../utils/dates';
import type { Expense, ExpenseDraft } from '../types';
import { normalizeSearchText } from '../utils/normalizeSearchText';

export function readExpense(executor: SqlExecutor, id: string): Promise<Expense> {
  return queryRequiredRow(executor, 'SELECT * FROM expenses WHERE id = ?', [id]);
}

/** Inserts `drafts` in batches, and returns their ids in the same order. */
export async function insertExpenses(
  transaction: SqlExecutor,
  { clock, generateId }: Services,
  drafts: readonly ExpenseDraft[],
): Promise<string[]> {
  const timestamp = getCurrentTimestamp(clock);
  const expenses = drafts.map<Expense>(draft => ({
    id: generateId(),
    amountCents: draft.amountCents,
    categoryId: draft.categoryId,
    date: draft.date,
    note: draft.note,
    searchText: normalizeSearchText(draft.note),
    recurringExpenseId: draft.recurringExpenseId ?? null,
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  await insertRows(transaction, 'expenses', expenses);
  return expenses.map(expense => expense.id);
}

/** Inserts a deleted `expense` again, with its original id and timestamps. */
export function reinsertExpense(executor: SqlExecutor, expense: Expense): Promise<void> {
  return insertRows(executor, 'expenses', [expense]);
}

export function updateExpense(
  executor: SqlExecutor,
  { id, amountCents, categoryId, date, note, recurringExpenseId, updatedAt }: Expense,
): Promise<void> {
  const searchText = normalizeSearchText(note);
  return executor.executeStatement(
    `UPDATE expenses
     SET amountCents = ?, categoryId = ?, date = ?, note = ?, searchText = ?,
       recurringExpenseId = ?, updatedAt = ?
     WHERE id = ?`,
    [amountCents, categoryId, date, note, searchText, recurringExpenseId, updatedAt, id],
  );
}

export function deleteExpenses(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
  // One JSON parameter holds any number of ids, whereas a statement has a limit of placeholders.
  return executor.executeStatement(
    'DELETE FROM expenses WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}
