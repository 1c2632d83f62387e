import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import { FloatingAddButton } from '../../../components/FloatingAddButton';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { TabHeader } from '../../../components/screen/TabHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { LedgerSheetHost } from '../components/LedgerSheetHost';
import { MonthListItem } from '../components/MonthListItem';
import { MonthOverview } from '../components/MonthOverview';
import { useLedgerMonth } from '../hooks/useLedgerMonth';
import { useMonthListRef } from '../hooks/useMonthListRef';
import { openLedgerSheet } from '../store/ledgerSheetStore';

export function LedgerScreen() {
  const navigation = useNavigation();
  const { isLargeText } = useResponsiveLayout();
  const { query, loadNextPage } = useLedgerMonth();
  // Remains available after a failed reload, so an open form keeps its values.
  const [latestOverview] = query.data ?? [];
  const listRef = useMonthListRef(latestOverview);
  const isEmptyMonth = latestOverview?.expenseCount === 0;
  // With large text, the empty state's own button is outside the viewport.
  const hasFloatingButton = !isEmptyMonth || isLargeText;

  const headerActions = (
    <>
      {latestOverview?.hasRecurringExpenses && (
        <IconButton
          label="Recurring expenses"
          icon={Repeat}
          onPress={() => navigation.navigate('RecurringExpenses')}
        />
      )}
      <IconButton
        label="Search"
        icon={Search}
        onPress={() => navigation.navigate('ExpenseSearch')}
      />
    </>
  );

  return (
    <Screen
      header={<TabHeader title="Ledger" overline="Household spending" actions={headerActions} />}
    >
      <QueryContent query={query} skeletonHeights={[36, 138, 236, 150]}>
        {([overview, expenses]) => (
          <>
            <ScreenList
              ref={listRef}
              data={expenses}
              keyExtractor={expense => expense.id}
              hasFloatingButton={hasFloatingButton}
              onEndReached={loadNextPage}
              ListHeaderComponent={<MonthOverview overview={overview} />}
              renderItem={({ item: expense, index }) => (
                <MonthListItem
                  expense={expense}
                  isFirstOfDay={expenses[index - 1]?.date !== expense.date}
                  isLastOfDay={expenses[index + 1]?.date !== expense.date}
                />
              )}
            />
            {hasFloatingButton && (
              <FloatingAddButton
                label={isEmptyMonth ? 'Add first expense' : 'Add expense'}
                onPress={() => openLedgerSheet({ name: 'newExpense' })}
              />
            )}
          </>
        )}
      </QueryContent>
      {latestOverview && <LedgerSheetHost overview={latestOverview} />}
    </Screen>
  );
}
