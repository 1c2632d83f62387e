import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ThemedText } from '../../../components/ThemedText';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../utils/dateFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useLedgerView } from '../hooks/useLedgerView';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { formatExpenseCount } from '../utils/spendingFormats';
import { sumSpending } from '../utils/spendingTotals';

function FilterChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Chip
      label={label}
      accessibleName={`Remove filter: ${label}`}
      isSelected
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

/** The active filters and the total of what they match. */
export function FilterBar({ overview }: { overview: LedgerOverview }) {
  const { region } = useServices();
  const formatMoney = useMoneyFormatter();
  const { filter, updateFilter } = useLedgerView();

  if (!filter.categoryId && !filter.date) return null;
  const category = overview.categories.find(({ id }) => id === filter.categoryId);
  const { expenseCount, totalCents } = sumSpending(overview.dailySpending, filter);

  return (
    <ChipRow>
      {filter.categoryId !== null && (
        <FilterChip
          label={category?.name ?? 'Deleted category'}
          onRemove={() => updateFilter({ categoryId: null })}
        />
      )}
      {filter.date !== null && (
        <FilterChip
          label={formatDate(filter.date, 'd MMM')}
          onRemove={() => updateFilter({ date: null })}
        />
      )}
      <ThemedText variant="secondary" color="secondaryText" align="right" style={styles.total}>
        {`${formatExpenseCount(expenseCount, region)} · ${formatMoney(totalCents)}`}
      </ThemedText>
    </ChipRow>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, flexShrink: 1 } });
