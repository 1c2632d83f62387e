import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { formatDate } from '../../../utils/dateFormats';
import { formatDayCount, preventLineBreaks } from '../../../utils/text';
import { formatStepCount } from '../../steps/utils/stepFormats';
import type { ReportPeriod, StepMetrics } from '../types';

interface GoalHitRateCardProps {
  metrics: StepMetrics;
  period: ReportPeriod;
}

export function GoalHitRateCard({ metrics, period }: GoalHitRateCardProps) {
  const { region } = useServices();
  const { colors } = useTheme();
  const { isLargeText } = useResponsiveLayout();
  const { bestDay, goalDayCount, goalHitRate, stepDayCount } = metrics;
  const bestDayName = formatDate(bestDay.date, period === 'week' ? 'EEEE' : 'd MMM');
  const textAlign = isLargeText ? 'center' : 'left';

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <ProgressRing
        label="Goal hit rate"
        fraction={goalHitRate}
        size={70}
        strokeWidth={8}
        color={colors.successFill}
      >
        <ThemedText aria-hidden variant="secondary" weight="semibold" allowFontScaling={false}>
          {Math.round(goalHitRate * 100)}%
        </ThemedText>
      </ProgressRing>
      <View accessible style={styles.texts}>
        <ThemedText variant="headline" align={textAlign}>
          Goal met on {preventLineBreaks(`${goalDayCount} of ${formatDayCount(stepDayCount)}`)}
        </ThemedText>
        <ThemedText variant="secondary" color="secondaryText" align={textAlign}>
          Best day: {bestDayName}, {preventLineBreaks(formatStepCount(bestDay.steps, region))}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
});
