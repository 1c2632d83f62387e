import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { FloatingAddButton } from '../../../components/FloatingAddButton';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { ILLUSTRATION_ICONS } from '../components/categoryIcons';
import { NewExpenseSheet } from '../components/NewExpenseSheet';
import { RecurringExpenseList } from '../components/RecurringExpenseList';
import { RecurringExpenseSheet } from '../components/RecurringExpenseSheet';
import { useRecurringExpenses } from '../hooks/useRecurringExpenses';
import type { RecurringExpense } from '../types';

export function RecurringExpensesScreen() {
  const query = useRecurringExpenses();
  const [editedExpense, setEditedExpense] = useState<RecurringExpense | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const openEntryForm = () => setIsAdding(true);

  return (
    <Screen header={<StackHeader title="Recurring expenses" />}>
      <QueryContent query={query} skeletonHeights={[104, 24, 244]}>
        {({ recurringExpenses }) =>
          recurringExpenses.length === 0 ? (
            <ScreenScrollView>
              <EmptyState
                icon={Repeat}
                smallIcons={ILLUSTRATION_ICONS}
                title="Nothing repeats yet"
                message="Set rent, bills and subscriptions to repeat, and they'll add themselves."
              >
                <Button label="Add expense" icon={Plus} onPress={openEntryForm} />
              </EmptyState>
            </ScreenScrollView>
          ) : (
            <>
              <RecurringExpenseList
                recurringExpenses={recurringExpenses}
                onPress={setEditedExpense}
              />
              <FloatingAddButton label="Add a recurring expense" onPress={openEntryForm} />
            </>
          )
        }
      </QueryContent>
      {isAdding && query.data && (
        <NewExpenseSheet
          entryOptions={query.data.entryOptions}
          initialFrequency="monthly"
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedExpense && query.data && (
        <RecurringExpenseSheet
          recurringExpense={editedExpense}
          categories={query.data.entryOptions.categories}
          onClose={() => setEditedExpense(null)}
        />
      )}
    </Screen>
  );
}
