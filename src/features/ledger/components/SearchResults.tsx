import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { GroupedScreenList } from '../../../components/screen/GroupedScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { SPACING } from '../../../constants/spacing';
import { formatDate } from '../../../utils/dateFormats';
import { useExpenseSearch } from '../hooks/useExpenseSearch';
import type { Category, Expense, ListedExpense } from '../types';
import { parseSearchTerms } from '../utils/parseSearchTerms';
import { ILLUSTRATION_ICONS } from './categoryIcons';
import { ExpenseRow } from './ExpenseRow';
import { MatchSummary } from './MatchSummary';

interface SearchResultsProps {
  searchText: string;
  categories: readonly Category[];
  onExpensePress: (expense: Expense) => void;
  onRestart: () => void;
}

/** Memoized, so that a keystroke renders only the search field. */
export const SearchResults = memo(function SearchResults({
  searchText,
  categories,
  onExpensePress,
  onRestart,
}: SearchResultsProps) {
  const { query, loadNextPage } = useExpenseSearch(parseSearchTerms(searchText, categories));
  const listRef = useRef<FlashListRef<ListedExpense>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  return (
    <QueryContent query={query} skeletonHeights={[24, 360]}>
      {([total, expenses]) => (
        <GroupedScreenList
          ref={listRef}
          data={expenses}
          keyExtractor={expense => expense.id}
          keyboardDismissMode="on-drag"
          onEndReached={loadNextPage}
          ListHeaderComponent={
            total.expenseCount > 0 ? (
              <View style={styles.total}>
                <MatchSummary {...total} />
              </View>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              smallIcons={ILLUSTRATION_ICONS}
              title="No matches"
              message="Try another note, category or amount."
            >
              <Button label="New search" variant="tinted" onPress={onRestart} />
            </EmptyState>
          }
          renderRow={expense => (
            <ExpenseRow
              expense={expense}
              caption={formatDate(expense.date, 'd MMM yyyy')}
              onPress={() => onExpensePress(expense)}
            />
          )}
        />
      )}
    </QueryContent>
  );
});

const styles = StyleSheet.create({ total: { paddingBottom: SPACING.md } });
