import { StyleSheet, View } from 'react-native';
import { BarChart } from '../../../components/charts/BarChart';
import { FittedText } from '../../../components/FittedText';
import { ThemedText } from '../../../components/ThemedText';
import type { LocalMonth } from '../../../types/calendar';
import { formatDate, formatMonth } from '../../../utils/dateFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useLedgerView } from '../hooks/useLedgerView';
import type { SpendingTrend } from '../service/readSpendingTrend';

const TOOLTIP_CLEARANCE = 38;

interface SpendingTrendChartProps {
  trend: SpendingTrend;
  selectedMonth: LocalMonth | null;
  onSelect: (month: LocalMonth | null) => void;
}

export function SpendingTrendChart({ trend, selectedMonth, onSelect }: SpendingTrendChartProps) {
  const formatMoney = useMoneyFormatter();
  const { currentMonth } = useLedgerView();
  const fallbackCaption =
    trend.totalCents > 0 ? 'So far this month' : 'No expenses in these months';
  const caption =
    trend.averageCents === null
      ? fallbackCaption
      : `${formatMoney(trend.averageCents)} in an average month`;

  return (
    <View style={styles.container}>
      <View>
        <FittedText text={formatMoney(trend.totalCents)} variant="title" align="center" />
        <ThemedText variant="secondary" color="secondaryText" align="center">
          {caption}
        </ThemedText>
      </View>
      <BarChart
        summary={`Spending over twelve months. ${caption}`}
        height={110}
        bars={trend.monthlyTotals.map(({ month, totalCents }) => ({
          key: month,
          value: totalCents,
          description: `${formatMonth(month)}: ${formatMoney(totalCents)}`,
          axisLabel: formatDate(month, 'MMMMM'),
          isCurrent: month === currentMonth,
        }))}
        selectedKey={selectedMonth}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: TOOLTIP_CLEARANCE } });
