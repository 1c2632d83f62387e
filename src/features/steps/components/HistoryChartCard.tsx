import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { TOOLTIP_CLEARANCE } from '../../../components/charts/ChartTooltip';
import { FittedText } from '../../../components/FittedText';
import { PeriodSwitcher } from '../../../components/PeriodSwitcher';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import type { LocalDate } from '../../../types/calendar';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import { useSettings } from '../../preferences/hooks/useSettings';
import type { StepDay } from '../types';
import {
  formatHistoryPeriod,
  shiftHistoryPeriod,
  type HistoryPeriod,
} from '../utils/historyPeriods';
import { createMonthlyBars } from '../utils/stepChartBars';
import { formatDistanceKm, formatStepCount } from '../utils/stepFormats';
import { summarizeStepDays } from '../utils/summarizeStepDays';
import { StepDaysChart } from './StepDaysChart';

const CHART_HEIGHT = 120;

interface HistoryChartCardProps {
  period: HistoryPeriod;
  days: readonly StepDay[];
  /** Earlier periods cannot be opened. */
  minDate: LocalDate;
  onChangePeriod: (period: HistoryPeriod) => void;
}

function MonthlyAverageChart({ days }: { days: readonly StepDay[] }) {
  const { region } = useServices();
  const today = useCurrentDate();
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const { averageSteps } = summarizeStepDays(days);
  const goalSteps = days.at(-1)?.goalSteps ?? 0;
  return (
    <View style={styles.captionedChart}>
      <BarChart
        summary={`Daily average by month: ${formatStepCount(averageSteps, region)} over the year`}
        bars={createMonthlyBars(days, goalSteps, today, region)}
        height={CHART_HEIGHT}
        goalValue={goalSteps}
        selectedKey={selectedMonth}
        onSelect={setSelectedMonth}
      />
      <ThemedText aria-hidden variant="caption" color="secondaryText" align="center">
        Daily average by month
      </ThemedText>
    </View>
  );
}

export function HistoryChartCard({ period, days, minDate, onChangePeriod }: HistoryChartCardProps) {
  const { region } = useServices();
  const { strideCm } = useSettings();
  const today = useCurrentDate();
  const { totalSteps } = summarizeStepDays(days);

  return (
    <Card style={styles.card}>
      <PeriodSwitcher
        periodName={period.unit}
        hasPrevious={minDate < period.startDate}
        hasNext={period.endDate < today}
        onShift={periodOffset => onChangePeriod(shiftHistoryPeriod(period, periodOffset))}
        style={styles.switcher}
      >
        <ThemedText
          role="heading"
          variant="headline"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {formatHistoryPeriod(period, today)}
        </ThemedText>
      </PeriodSwitcher>
      <View accessible style={period.unit === 'week' ? styles.total : styles.totalAboveTooltip}>
        <FittedText text={formatNumber(totalSteps, region)} align="center" />
        <ThemedText variant="secondary" color="secondaryText" align="center">
          {pluralizeNoun(totalSteps, 'step')} · {formatDistanceKm(totalSteps, strideCm, region)} km
        </ThemedText>
      </View>
      {period.unit === 'year' ? (
        <MonthlyAverageChart days={days} />
      ) : (
        <StepDaysChart days={days} height={CHART_HEIGHT} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  switcher: { marginHorizontal: -SPACING.md },
  title: { paddingVertical: SPACING.sm },
  captionedChart: { gap: SPACING.sm },
  total: { marginBottom: SPACING.md },
  totalAboveTooltip: { marginBottom: TOOLTIP_CLEARANCE },
});
