import { useLedgerView } from '../hooks/useLedgerView';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { closeLedgerSheet, useLedgerSheetStore } from '../store/ledgerSheetStore';
import { BudgetSheet } from './BudgetSheet';
import { CategoryBreakdownSheet } from './CategoryBreakdownSheet';
import { EditExpenseSheet } from './EditExpenseSheet';
import { NewExpenseSheet } from './NewExpenseSheet';
import { SpendingTrendSheet } from './SpendingTrendSheet';

/** Renders the sheet that `openLedgerSheet` selected. */
export function LedgerSheetHost({ overview }: { overview: LedgerOverview }) {
  const { sheet } = useLedgerSheetStore();
  const { revealExpense } = useLedgerView();
  if (!sheet) return null;

  switch (sheet.name) {
    case 'newExpense':
      return (
        <NewExpenseSheet
          entryOptions={overview}
          onSaved={revealExpense}
          onClose={closeLedgerSheet}
        />
      );
    case 'editExpense':
      return (
        <EditExpenseSheet
          expense={sheet.expense}
          categories={overview.categories}
          onSaved={revealExpense}
          onClose={closeLedgerSheet}
        />
      );
    case 'budget':
      return <BudgetSheet overview={overview} onClose={closeLedgerSheet} />;
    case 'categoryBreakdown':
      return <CategoryBreakdownSheet overview={overview} onClose={closeLedgerSheet} />;
    case 'spendingTrend':
      return <SpendingTrendSheet onClose={closeLedgerSheet} />;
  }
}
