import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroupItem } from '../../../components/lists/ListGroupItem';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { formatRelativeDate } from '../../../utils/dateFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { MonthListExpense } from '../service/expenseListRepository';
import { openLedgerSheet } from '../store/ledgerSheetStore';
import { ExpenseRow } from './ExpenseRow';

interface MonthListItemProps {
  expense: MonthListExpense;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export const MonthListItem = memo(function MonthListItem({
  expense,
  isFirstOfDay,
  isLastOfDay,
}: MonthListItemProps) {
  const today = useCurrentDate();
  const formatMoney = useMoneyFormatter();
  return (
    <>
      {isFirstOfDay && (
        <View style={styles.dayTitle}>
          <SectionTitle
            size="small"
            title={formatRelativeDate(expense.date, today)}
            detail={formatMoney(expense.dayTotalCents)}
          />
        </View>
      )}
      <ListGroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ExpenseRow
          expense={expense}
          detail={expense.recurringExpenseId ? 'Recurring' : undefined}
          onPress={() => openLedgerSheet({ name: 'editExpense', expense })}
        />
      </ListGroupItem>
    </>
  );
});

const styles = StyleSheet.create({ dayTitle: { paddingVertical: SPACING.sm + SPACING.xxs } });
