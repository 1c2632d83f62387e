import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/spacing';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { openLedgerSheet } from '../store/ledgerSheetStore';
import { BudgetAlertBanner } from './BudgetAlertBanner';
import { BudgetSummaryCard } from './BudgetSummaryCard';
import { EmptyMonth } from './EmptyMonth';
import { FilterBar } from './FilterBar';
import { LedgerToolbar } from './LedgerToolbar';
import { SpendingChartsCard } from './SpendingChartsCard';

/** Everything above the month's list of expenses. */
export function MonthOverview({ overview }: { overview: LedgerOverview }) {
  const openBudgetSheet = () => openLedgerSheet({ name: 'budget' });
  return (
    <View style={styles.overview}>
      <LedgerToolbar
        overview={overview}
        onMonthPress={() => openLedgerSheet({ name: 'spendingTrend' })}
        onBudgetPress={openBudgetSheet}
      />
      <BudgetAlertBanner overview={overview} />
      <BudgetSummaryCard overview={overview} onSetBudget={openBudgetSheet} />
      {overview.expenseCount > 0 ? (
        <>
          <SpendingChartsCard
            overview={overview}
            onLegendPress={() => openLedgerSheet({ name: 'categoryBreakdown' })}
          />
          <FilterBar overview={overview} />
        </>
      ) : (
        <EmptyMonth
          overview={overview}
          onAddExpense={() => openLedgerSheet({ name: 'newExpense' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.md } });
