import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { usePagedDatabaseQuery } from '../../../hooks/usePagedDatabaseQuery';
import { listExpensesByMonth } from '../service/expenseListRepository';
import { readLedgerOverview } from '../service/readLedgerOverview';
import { combineQueries } from '../utils/combineQueries';
import { useLedgerView } from './useLedgerView';

/** Reads the overview and the filtered expenses of the month that the Ledger shows. */
export function useLedgerMonth() {
  const { month, filter } = useLedgerView();
  const overviewQuery = useDatabaseQuery(
    ['ledgerOverview', month],
    database => readLedgerOverview(database, month),
    { keepsPreviousData: true },
  );
  const { query: expensesQuery, loadNextPage } = usePagedDatabaseQuery(
    ['expensesByMonth', month, filter],
    (database, bounds) => listExpensesByMonth(database, month, filter, bounds),
  );
  return { query: combineQueries(overviewQuery, expensesQuery), loadNextPage };
}
