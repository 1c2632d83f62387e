import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { LocalMonth } from '../../../types/calendar';
import { toLocalMonth } from '../../../utils/dates';
import { useLedgerViewStore } from '../store/ledgerViewStore';
import type { ExpenseDraft, ExpenseFilter } from '../types';
import { matchesFilter } from '../utils/spendingTotals';

const NO_FILTER: ExpenseFilter = { categoryId: null, date: null };

/** The month that the Ledger shows, and the filter on its list. */
export function useLedgerView() {
  const currentMonth = toLocalMonth(useCurrentDate());
  const { selectedMonth, monthFilter } = useLedgerViewStore();
  const month = selectedMonth ?? currentMonth;
  const filter = monthFilter?.month === month ? monthFilter.filter : NO_FILTER;

  function showMonth(nextMonth: LocalMonth) {
    useLedgerViewStore.setState({
      selectedMonth: nextMonth === currentMonth ? null : nextMonth,
      monthFilter: null,
    });
  }

  function updateFilter(changes: Partial<ExpenseFilter>) {
    useLedgerViewStore.setState({ monthFilter: { month, filter: { ...filter, ...changes } } });
  }

  /** Changes the month or clears the filter if either would hide `expense`. */
  function revealExpense(expense: ExpenseDraft) {
    const expenseMonth = toLocalMonth(expense.date);
    if (expenseMonth !== month || !matchesFilter(expense, filter)) showMonth(expenseMonth);
  }

  return { month, currentMonth, filter, showMonth, updateFilter, revealExpense };
}
