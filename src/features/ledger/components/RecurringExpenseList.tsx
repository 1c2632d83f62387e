import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { FigureTile } from '../../../components/FigureTile';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { formatDate, formatDayAndMonth } from '../../../utils/dateFormats';
import { getMonthRange, toLocalMonth } from '../../../utils/dates';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { CategoryColumns, RecurringExpense } from '../types';
import { FREQUENCY_LABELS, sumUpcomingCents } from '../utils/recurrence';
import { ExpenseRow } from './ExpenseRow';

interface RecurringExpenseListProps {
  recurringExpenses: readonly (RecurringExpense & CategoryColumns)[];
  onPress: (recurringExpense: RecurringExpense) => void;
}

export function RecurringExpenseList({ recurringExpenses, onPress }: RecurringExpenseListProps) {
  const formatMoney = useMoneyFormatter();
  const today = useCurrentDate();
  const month = toLocalMonth(today);
  return (
    <ScreenScrollView hasFloatingButton>
      {/* Without a wrapper, the tile would grow to fill the screen. */}
      <View>
        <FigureTile
          size="large"
          label={`Still due in ${formatDate(month, 'MMMM')}`}
          hasShortLabel
          value={formatMoney(sumUpcomingCents(recurringExpenses, getMonthRange(month)))}
          icon={Repeat}
          iconColor={ACCENT_COLORS.blue}
        />
      </View>
      <SectionTitle size="small" title="Coming up" />
      <ListGroup>
        {recurringExpenses.map(recurringExpense => (
          <ExpenseRow
            key={recurringExpense.id}
            expense={recurringExpense}
            detail={FREQUENCY_LABELS[recurringExpense.frequency]}
            caption={formatDayAndMonth(recurringExpense.nextDueDate, today, 'd MMM')}
            onPress={() => onPress(recurringExpense)}
          />
        ))}
      </ListGroup>
    </ScreenScrollView>
  );
}
