import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '../../../components/charts/BarChart';
import { TOOLTIP_CLEARANCE } from '../../../components/charts/ChartTooltip';
import { FittedText } from '../../../components/FittedText';
import { OrbitIllustration } from '../../../components/states/OrbitIllustration';
import { StateMessage } from '../../../components/states/StateMessage';
import { ThemedText } from '../../../components/ThemedText';
import type { LocalMonth } from '../../../types/calendar';
import { formatDate, formatMonth } from '../../../utils/dateFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useLedgerView } from '../hooks/useLedgerView';
import type { SpendingTrend } from '../service/readSpendingTrend';
import { ILLUSTRATION_ICONS } from './categoryIcons';

/** Makes the empty state as high as the chart, so that the sheet's year arrows do not move. */
const ILLUSTRATION_SIZE = 138;

interface SpendingTrendChartProps {
  trend: SpendingTrend;
  selectedMonth: LocalMonth | null;
  onSelect: (month: LocalMonth | null) => void;
}

export function SpendingTrendChart({ trend, selectedMonth, onSelect }: SpendingTrendChartProps) {
  const formatMoney = useMoneyFormatter();
  const { currentMonth } = useLedgerView();

  if (trend.totalCents === 0) {
    return (
      <StateMessage
        illustration={
          <OrbitIllustration
            icon={CalendarDays}
            smallIcons={ILLUSTRATION_ICONS}
            size={ILLUSTRATION_SIZE}
          />
        }
        title="Nothing to chart"
        message="These months have no expenses."
      />
    );
  }

  const caption =
    trend.averageCents === null
      ? 'So far this month'
      : `${formatMoney(trend.averageCents)} in an average finished month`;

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
