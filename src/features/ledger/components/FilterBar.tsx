import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SPACING } from '../../../constants/spacing';
import { formatDate } from '../../../utils/dateFormats';
import { useLedgerView } from '../hooks/useLedgerView';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { sumSpending } from '../utils/spendingTotals';
import { MatchSummary } from './MatchSummary';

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
  const { filter, updateFilter } = useLedgerView();

  if (!filter.categoryId && !filter.date) return null;
  const category = overview.categories.find(({ id }) => id === filter.categoryId);
  const total = sumSpending(overview.dailySpending, filter);
  const isTotalInDayTitle = filter.date !== null && total.expenseCount > 0;

  return (
    <View style={styles.bar}>
      {!isTotalInDayTitle && <MatchSummary {...total} />}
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
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACING.xs } });
