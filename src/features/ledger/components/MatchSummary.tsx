import { View } from 'react-native';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { useServices } from '../../../hooks/useServices';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { SpendingTotal } from '../types';
import { formatExpenseCount } from '../utils/spendingFormats';

/** The count and the total of the expenses that a search or a filter matches. */
export function MatchSummary({ expenseCount, totalCents }: SpendingTotal) {
  const { region } = useServices();
  const formatMoney = useMoneyFormatter();
  return (
    <View aria-live="polite">
      <SectionTitle
        size="small"
        title={expenseCount > 0 ? formatExpenseCount(expenseCount, region) : 'No matching expenses'}
        detail={expenseCount > 0 ? `Total ${formatMoney(totalCents)}` : undefined}
      />
    </View>
  );
}
