import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../constants/spacing';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { CategoryLegend } from './CategoryLegend';
import { CategoryPie } from './CategoryPie';
import { DailySpendingChart } from './DailySpendingChart';

interface SpendingChartsCardProps {
  overview: LedgerOverview;
  onLegendPress: () => void;
}

export function SpendingChartsCard({ overview, onLegendPress }: SpendingChartsCardProps) {
  return (
    <Card style={styles.card}>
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
  card: { gap: SPACING.lg, paddingBottom: SPACING.md },
  // The legend moves under the pie when its longest row does not fit beside it.
  pieRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.lg },
  bars: { paddingHorizontal: SPACING.xs },
});
