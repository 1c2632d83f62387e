import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroupItem } from '../../../components/lists/ListGroupItem';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../utils/dateFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useExpenseSearch } from '../hooks/useExpenseSearch';
import type { Category, Expense, ListedExpense } from '../types';
import { parseSearchTerms } from '../utils/parseSearchTerms';
import { formatExpenseCount } from '../utils/spendingFormats';
import { ILLUSTRATION_ICONS } from './categoryIcons';
import { ExpenseRow } from './ExpenseRow';

interface SearchResultsProps {
  searchText: string;
  categories: readonly Category[];
  onExpensePress: (expense: Expense) => void;
}

/** Memoized, so that a keystroke renders only the search field. */
export const SearchResults = memo(function SearchResults({
  searchText,
  categories,
  onExpensePress,
}: SearchResultsProps) {
  const { region } = useServices();
  const formatMoney = useMoneyFormatter();
  const { query, loadNextPage } = useExpenseSearch(parseSearchTerms(searchText, categories));
  const listRef = useRef<FlashListRef<ListedExpense>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  return (
    <QueryContent query={query} skeletonHeights={[24, 360]}>
      {([total, expenses]) => (
        <ScreenList
          ref={listRef}
          data={expenses}
          keyExtractor={expense => expense.id}
          onEndReached={loadNextPage}
          ListHeaderComponent={
            total.expenseCount > 0 ? (
              <View aria-live="polite" style={styles.total}>
                <SectionTitle
                  size="small"
                  title={formatExpenseCount(total.expenseCount, region)}
                  detail={`Total ${formatMoney(total.totalCents)}`}
                />
              </View>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              smallIcons={ILLUSTRATION_ICONS}
              title="No matches"
              message="Try another note, category or amount."
            />
          }
          renderItem={({ item: expense, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === expenses.length - 1}>
              <ExpenseRow
                expense={expense}
                caption={formatDate(expense.date, 'd MMM yyyy')}
                onPress={() => onExpensePress(expense)}
              />
            </ListGroupItem>
          )}
        />
      )}
    </QueryContent>
  );
});

const styles = StyleSheet.create({ total: { paddingBottom: SPACING.md } });
