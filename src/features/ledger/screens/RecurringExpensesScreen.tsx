import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { MetricTile } from '../../../components/MetricTile';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { formatDate } from '../../../utils/dateFormats';
import { getMonthRange, toLocalMonth } from '../../../utils/dates';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { ILLUSTRATION_ICONS } from '../components/categoryIcons';
import { ExpenseRow } from '../components/ExpenseRow';
import { RecurringExpenseSheet } from '../components/RecurringExpenseSheet';
import { useRecurringExpenses } from '../hooks/useRecurringExpenses';
import { openLedgerSheet } from '../store/ledgerSheetStore';
import type { RecurringExpense } from '../types';
import { FREQUENCY_LABELS, sumUpcomingCents } from '../utils/recurrence';

export function RecurringExpensesScreen() {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const month = toLocalMonth(useCurrentDate());
  const query = useRecurringExpenses();
  const [editedExpense, setEditedExpense] = useState<RecurringExpense | null>(null);

  function openEntryForm() {
    navigation.navigate('Tabs', { screen: 'Ledger' }, { pop: true });
    openLedgerSheet({ name: 'newExpense', frequency: 'monthly' });
  }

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
                <Button label="Add a recurring expense" icon={Plus} onPress={openEntryForm} />
              </EmptyState>
            </ScreenScrollView>
          ) : (
            <ScreenScrollView>
              <MetricTile
                size="large"
                label={`Still due in ${formatDate(month, 'MMMM')}`}
                value={formatMoney(sumUpcomingCents(recurringExpenses, getMonthRange(month)))}
                icon={Repeat}
                iconColor={ACCENT_COLORS.blue}
              />
              <SectionTitle size="small" title="Coming up" />
              <ListGroup>
                {recurringExpenses.map(recurringExpense => (
                  <ExpenseRow
                    key={recurringExpense.id}
                    expense={recurringExpense}
                    detail={FREQUENCY_LABELS[recurringExpense.frequency]}
                    caption={`Due ${formatDate(recurringExpense.nextDueDate, 'd MMM')}`}
                    onPress={() => setEditedExpense(recurringExpense)}
                  />
                ))}
              </ListGroup>
            </ScreenScrollView>
          )
        }
      </QueryContent>
      {editedExpense && query.data && (
        <RecurringExpenseSheet
          recurringExpense={editedExpense}
          categories={query.data.categories}
          onClose={() => setEditedExpense(null)}
        />
      )}
    </Screen>
  );
}
