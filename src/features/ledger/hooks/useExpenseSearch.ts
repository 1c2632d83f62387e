import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { usePagedDatabaseQuery } from '../../../hooks/usePagedDatabaseQuery';
import { readSearchTotal, searchExpenses } from '../service/expenseSearchRepository';
import { combineQueries } from '../utils/combineQueries';
import type { SearchTerm } from '../utils/parseSearchTerms';

/** Reads the total of all matches, and the matches a page at a time. */
export function useExpenseSearch(terms: readonly SearchTerm[]) {
  const totalQuery = useDatabaseQuery(
    ['searchTotal', terms],
    database => readSearchTotal(database, terms),
    { keepsPreviousData: true },
  );
  const { query: expensesQuery, loadNextPage } = usePagedDatabaseQuery(
    ['searchResults', terms],
    (database, bounds) => searchExpenses(database, terms, bounds),
  );
  return { query: combineQueries(totalQuery, expensesQuery), loadNextPage };
}
