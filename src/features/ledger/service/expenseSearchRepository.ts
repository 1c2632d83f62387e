import { createPlaceholders, queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor, SqlValue } from '../../../services/Database';
import type { PageBounds } from '../../../types/paging';
import type { ListedExpense, SpendingTotal } from '../types';
import type { SearchTerm } from '../utils/parseSearchTerms';
import { CATEGORY_COLUMNS } from './categoryRepository';
import { NEWEST_FIRST_ORDER } from './expenseListRepository';

/** Every term must match. `instr`, unlike `LIKE`, treats `%` and `_` as text. */
function createSearchCondition(terms: readonly SearchTerm[]) {
  const clauses = terms.map(
    ({ categoryIds }) =>
      `(instr(searchText, ?) > 0
        OR amountCents BETWEEN ? AND ?
        OR categoryId IN (${createPlaceholders(categoryIds.length)}))`,
  );
  const parameters = terms.flatMap<SqlValue>(({ text, amountRange, categoryIds }) => [
    text,
    amountRange?.minCents ?? null,
    amountRange?.maxCents ?? null,
    ...categoryIds,
  ]);
  return { condition: clauses.join(' AND '), parameters };
}

/** `terms` must not be empty. */
export function searchExpenses(
  executor: SqlExecutor,
  terms: readonly SearchTerm[],
  { limit, offset }: PageBounds,
): Promise<ListedExpense[]> {
  const { condition, parameters } = createSearchCondition(terms);
  return executor.queryRows(
    `SELECT expenses.*, ${CATEGORY_COLUMNS}
     FROM expenses JOIN categories ON categories.id = categoryId
     WHERE ${condition}
     ORDER BY ${NEWEST_FIRST_ORDER}
     LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

/** `terms` must not be empty. */
export function readSearchTotal(
  executor: SqlExecutor,
  terms: readonly SearchTerm[],
): Promise<SpendingTotal> {
  const { condition, parameters } = createSearchCondition(terms);
  return queryRequiredRow(
    executor,
    `SELECT coalesce(sum(amountCents), 0) AS totalCents, count(*) AS expenseCount
     FROM expenses WHERE ${condition}`,
    parameters,
  );
}
