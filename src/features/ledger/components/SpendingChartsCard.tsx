import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { CategoryLegend } from './CategoryLegend';
import { CategoryPie } from './CategoryPie';
import { DailySpendingChart } from './DailySpendingChart';

interface SpendingChartsCardProps {
  overview: LedgerOverview;
  onLegendPress: () => void;
}

export function SpendingChartsCard({ overview, onLegendPress }: SpendingChartsCardProps) {
  const { isLargeText } = useResponsiveLayout();
  return (
    <Card style={[styles.card, isLargeText && styles.largeTextCard]}>
      <View style={styles.pieRow}>
        <CategoryPie overview={overview} />
        <CategoryLegend categorySpending={overview.categorySpending} onPress={onLegendPress} />
      </View>
      <View style={styles.bars}>
        <DailySpendingChart overview={overview} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The gap holds the tooltip of a selected bar.
  card: { gap: 30, paddingBottom: SPACING.md },
  largeTextCard: { gap: 36 },
  // The legend moves under the pie when its longest row does not fit beside it.
  pieRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.lg },
  bars: { paddingHorizontal: SPACING.xs },
});
