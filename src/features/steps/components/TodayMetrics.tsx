import { View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import { formatDayCount } from '../../../utils/text';
import { useSettings } from '../../preferences/hooks/useSettings';
import { countStepsToNextAward, MAX_DAILY_STEP_POINTS } from '../utils/blessingPoints';
import { formatDistanceKm } from '../utils/stepFormats';

const ALL_POINTS_EARNED_METRIC = {
  label: 'Step blessings',
  value: `${MAX_DAILY_STEP_POINTS} of ${MAX_DAILY_STEP_POINTS}`,
};

interface TodayMetricsProps {
  steps: number;
  goalSteps: number;
  streakDayCount: number;
}

export function TodayMetrics({ steps, goalSteps, streakDayCount }: TodayMetricsProps) {
  const styles = useStyles();
  const { region } = useServices();
  const { strideCm } = useSettings();
  const { isLargeText } = useResponsiveLayout();

  const stepsToNextAward = countStepsToNextAward(steps, goalSteps);
  const metrics = [
    { label: 'Distance', value: `${formatDistanceKm(steps, strideCm, region)} km` },
    stepsToNextAward === null
      ? ALL_POINTS_EARNED_METRIC
      : { label: 'To next blessing', value: formatNumber(stepsToNextAward, region) },
    { label: 'Goal streak', value: formatDayCount(streakDayCount) },
  ];

  return (
    <View style={!isLargeText && styles.columns}>
      {metrics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isLargeText ? styles.row : [styles.column, index > 0 && styles.separator]}
        >
          <ThemedText variant="headline" isTabular maxFontSizeMultiplier={1.5}>
            {value}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  column: { flexGrow: 1, minWidth: '30%', alignItems: 'center', paddingHorizontal: SPACING.xs },
  separator: { borderLeftWidth: 1, borderColor: colors.border },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
}));
