import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { CloverMark } from '../../../components/CloverMark';
import { FittedText } from '../../../components/FittedText';
import { StatusPill } from '../../../components/StatusPill';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { formatNumber } from '../../../utils/numberFormats';
import { useGoalCelebration } from '../hooks/useGoalCelebration';
import { useLiveSteps } from '../hooks/useLiveSteps';
import type { StepDay } from '../types';
import { formatStepCount } from '../utils/stepFormats';
import { GoalConfetti } from './GoalConfetti';
import { TodayMetrics } from './TodayMetrics';

const RING_SIZE = 200;
const LARGE_TEXT_RING_SIZE = 244;

interface TodayCardProps {
  day: StepDay;
  streakDayCount: number;
}

export function TodayCard({ day, streakDayCount }: TodayCardProps) {
  const { colors } = useTheme();
  const { region } = useServices();
  const { isLargeText } = useResponsiveLayout();
  const steps = useLiveSteps(day);
  const isCelebrating = useGoalCelebration(day);

  const ringSize = isLargeText ? LARGE_TEXT_RING_SIZE : RING_SIZE;
  const goalText = `of ${formatStepCount(day.goalSteps, region)}`;
  return (
    <Card style={styles.card}>
      <View>
        <ProgressRing
          label="Step goal"
          fraction={steps / day.goalSteps}
          size={ringSize}
          strokeWidth={18}
          color={day.isGoalMet ? colors.successFill : undefined}
        >
          <View accessible style={styles.count}>
            <FittedText text={formatNumber(steps, region)} align="center" isTabular />
            <ThemedText
              variant="secondary"
              weight={isCelebrating ? 'semibold' : 'regular'}
              color={isCelebrating ? 'success' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={isLargeText ? 1.5 : 1.2}
            >
              {isCelebrating ? 'Goal reached!' : goalText}
            </ThemedText>
          </View>
          <View accessible role="group" aria-label={`Blessing points today: ${day.points}`}>
            <StatusPill
              label={`+${day.points} today`}
              tone="gold"
              icon={CloverMark}
              maxFontScale={isLargeText ? 1.4 : 1.1}
            />
          </View>
        </ProgressRing>
        {isCelebrating && <GoalConfetti ringRadius={ringSize / 2} />}
      </View>
      <TodayMetrics steps={steps} goalSteps={day.goalSteps} streakDayCount={streakDayCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, overflow: 'hidden' },
  count: { alignSelf: 'stretch', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
});
