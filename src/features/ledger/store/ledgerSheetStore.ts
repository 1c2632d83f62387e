import { createUiStore } from '../../../utils/uiStores';
import type { Expense } from '../types';

type LedgerSheet =
  | { name: 'newExpense' | 'budget' | 'categoryBreakdown' | 'spendingTrend' }
  | { name: 'editExpense'; expense: Expense };

/** Kept outside the screen, so that opening a sheet does not render the charts and the list again. */
export const useLedgerSheetStore = createUiStore<{ sheet: LedgerSheet | null }>(() => ({
  sheet: null,
}));

export function openLedgerSheet(sheet: LedgerSheet): void {
  useLedgerSheetStore.setState({ sheet });
}

export function closeLedgerSheet(): void {
  useLedgerSheetStore.setState({ sheet: null });
}
