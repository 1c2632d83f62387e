import type { LocalMonth } from '../../../types/calendar';
import { createUiStore } from '../../../utils/uiStores';
import type { ExpenseFilter } from '../types';

interface LedgerViewState {
  /** `null` follows the current month, also past midnight. */
  selectedMonth: LocalMonth | null;
  /** A filter applies only while the month in which it was set is shown. */
  monthFilter: { month: LocalMonth; filter: ExpenseFilter } | null;
}

export const useLedgerViewStore = createUiStore<LedgerViewState>(() => ({
  selectedMonth: null,
  monthFilter: null,
}));

export function showCurrentLedgerMonth(): void {
  useLedgerViewStore.setState({ selectedMonth: null, monthFilter: null });
}
