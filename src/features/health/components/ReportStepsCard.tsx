import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { TOOLTIP_CLEARANCE } from '../../../components/charts/ChartTooltip';
import { FittedText } from '../../../components/FittedText';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import { StepDaysChart } from '../../steps/components/StepDaysChart';
import type { Report } from '../types';
import { formatPreviousPeriod } from '../utils/reportFormats';
import { StepChangePill } from './StepChangePill';

export function ReportStepsCard({ report }: { report: Report }) {
  const { region } = useServices();
  const { avgSteps, changePercent, days, period, stepMetrics } = report;
  return (
    <Card style={{ gap: period === 'week' ? SPACING.lg : TOOLTIP_CLEARANCE }}>
      <View>
        <ThemedText variant="secondary" color="secondaryText">
          Average steps a day
        </ThemedText>
        <FittedText text={avgSteps === null ? '—' : formatNumber(avgSteps, region)} />
        <View style={styles.totalRow}>
          <ThemedText variant="secondary" color="secondaryText">
            {stepMetrics
              ? `${formatNumber(stepMetrics.totalSteps, region)} in total`
              : `No steps were recorded that ${period}`}
          </ThemedText>
          {changePercent !== null && (
            <StepChangePill
              changePercent={changePercent}
              previousPeriodName={formatPreviousPeriod(report)}
            />
          )}
        </View>
      </View>
      {stepMetrics && <StepDaysChart days={days} height={104} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
