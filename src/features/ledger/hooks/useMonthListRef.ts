import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { MonthListExpense } from '../service/expenseListRepository';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { isHigherAlertLevel } from '../utils/budgetAlertRules';

/** Scrolls the list to its header when that shows another month or a higher alert level. */
export function useMonthListRef(overview: LedgerOverview | undefined) {
  const listRef = useRef<FlashListRef<MonthListExpense>>(null);
  const previousOverviewRef = useRef(overview);

  useEffect(() => {
    const previousOverview = previousOverviewRef.current;
    previousOverviewRef.current = overview;
    if (!overview || !previousOverview) return;

    if (
      overview.month !== previousOverview.month ||
      isHigherAlertLevel(overview.alert.alertedLevel, previousOverview.alert.alertedLevel)
    ) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [overview]);

  return listRef;
}
