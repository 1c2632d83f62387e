import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/spacing';
import { useTheme } from '../../../hooks/useTheme';
import { sumNumbers } from '../../../utils/sumNumbers';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { CategorySpending } from '../types';

const MAX_ROW_COUNT = 5;
const MARKER_SIZE = 9;

interface LegendRowProps {
  label: string;
  totalCents: number;
  /** Omitted in the row that sums the remaining categories. */
  color?: string;
}

function LegendRow({ label, totalCents, color }: LegendRowProps) {
  const { colors } = useTheme();
  const formatMoney = useMoneyFormatter();
  return (
    <View style={styles.row}>
      {color ? (
        <View style={[styles.marker, { backgroundColor: color }]} />
      ) : (
        <Plus size={MARKER_SIZE} color={colors.action} strokeWidth={4} />
      )}
      <ThemedText variant="secondary" color={color ? 'text' : 'action'}>
        {label}
      </ThemedText>
      <ThemedText variant="secondary" weight="semibold" style={styles.amount}>
        {formatMoney(totalCents)}
      </ThemedText>
    </View>
  );
}

interface CategoryLegendProps {
  categorySpending: readonly CategorySpending[];
  onPress: () => void;
}

/** The whole legend is one button, because its rows are too short to be touch targets. */
export function CategoryLegend({ categorySpending, onPress }: CategoryLegendProps) {
  const namedCount = categorySpending.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT;
  const remainingSpending = categorySpending.slice(namedCount);
  return (
    <Touchable label="Show spending by category" onPress={onPress} style={styles.legend}>
      {categorySpending.slice(0, namedCount).map(({ category, totalCents }) => (
        <LegendRow
          key={category.id}
          label={category.name}
          totalCents={totalCents}
          color={category.color}
        />
      ))}
      {remainingSpending.length > 0 && (
        <LegendRow
          label={`${remainingSpending.length} more`}
          totalCents={sumNumbers(remainingSpending.map(({ totalCents }) => totalCents))}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: 6,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADIUS.pill },
  amount: { marginLeft: 'auto' },
});
