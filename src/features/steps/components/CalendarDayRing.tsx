import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { ThemedText } from '../../../components/ThemedText';
import { RADIUS } from '../../../constants/spacing';
import { useTheme } from '../../../hooks/useTheme';
import { formatDate } from '../../../utils/dateFormats';
import type { StepDay } from '../types';

const SIZE = 38;
const STROKE_WIDTH = 3.5;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
/** Keeps a gap between the round caps, so that only a met goal closes the ring. */
const MAX_OPEN_FRACTION = 0.93;

/** Unlike `ProgressRing` it is not animated, because a month shows up to 31 of them. */
export function CalendarDayRing({ day, isSelected }: { day: StepDay; isSelected: boolean }) {
  const { colors } = useTheme();
  const fraction = Math.min(day.steps / day.goalSteps, MAX_OPEN_FRACTION);
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={day.isGoalMet ? colors.successFill : colors.fill} />
        {!day.isGoalMet && fraction > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
          />
        )}
      </Svg>
      <View style={[styles.center, isSelected && { backgroundColor: colors.text }]}>
        <ThemedText
          variant="caption"
          weight="semibold"
          color={isSelected ? 'card' : 'text'}
          maxFontSizeMultiplier={1.25}
        >
          {formatDate(day.date, 'd')}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, padding: STROKE_WIDTH + 2 },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
