import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { TextField } from '../../../components/forms/TextField';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { SPACING } from '../../../constants/spacing';
import { EditExpenseSheet } from '../components/EditExpenseSheet';
import { SearchResults } from '../components/SearchResults';
import { SearchSuggestions } from '../components/SearchSuggestions';
import { useExpenseCategories } from '../hooks/useExpenseCategories';
import { useDebouncedSearchText } from '../hooks/useDebouncedSearchText';
import type { Expense } from '../types';
import { MAX_NOTE_LENGTH } from '../utils/formSchemas';

export function ExpenseSearchScreen() {
  const categoriesQuery = useExpenseCategories();
  const [inputText, setInputText] = useState('');
  const [editedExpense, setEditedExpense] = useState<Expense | null>(null);
  const searchText = useDebouncedSearchText(inputText.trim());
  const inputRef = useRef<TextInput>(null);
  const restartSearch = useCallback(() => {
    setInputText('');
    inputRef.current?.focus();
  }, []);

  return (
    <Screen header={<StackHeader title="Search" />}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <TextField
            ref={inputRef}
            label="Search expenses"
            isLabelHidden
            icon={Search}
            placeholder="Note, category, amount"
            value={inputText}
            onChangeText={setInputText}
            maxLength={MAX_NOTE_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            returnKeyType="search"
          />
        </View>
        {inputText !== '' && <IconButton label="Clear search" icon={X} onPress={restartSearch} />}
      </View>
      <QueryContent query={categoriesQuery} skeletonHeights={[24, 124]}>
        {categories =>
          searchText === '' ? (
            <SearchSuggestions categories={categories} onSelect={setInputText} />
          ) : (
            <SearchResults
              searchText={searchText}
              categories={categories}
              onExpensePress={setEditedExpense}
              onRestart={restartSearch}
            />
          )
        }
      </QueryContent>
      {editedExpense && categoriesQuery.data && (
        <EditExpenseSheet
          expense={editedExpense}
          categories={categoriesQuery.data}
          onClose={() => setEditedExpense(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  searchField: { flex: 1 },
});
