import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import type { WorkoutWithSplits } from '../types';
import { formatPace, formatSplitTime, joinFigure } from '../utils/workoutFormats';

const COLLAPSED_SPLIT_COUNT = 6;
/** How much shorter the slowest bar is than the fastest. Proportional bars would look equal. */
const BAR_FRACTION_RANGE = 0.35;
const MAX_FONT_SCALE = 1.5;
const LABEL_WIDTH = 52;

/** Shows the time of each kilometre. A longer bar is a faster kilometre. */
export function SplitsCard({ workout }: { workout: WorkoutWithSplits }) {
  const { region } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const { mode, activeSeconds, distanceM, splitSeconds } = workout;
  if (splitSeconds.length === 0) return null;

  const fastestSeconds = Math.min(...splitSeconds);
  const fastestIndex = splitSeconds.indexOf(fastestSeconds);
  const rangeSeconds = Math.max(...splitSeconds) - fastestSeconds || 1;
  const visibleSplits = isExpanded ? splitSeconds : splitSeconds.slice(0, COLLAPSED_SPLIT_COUNT);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="headline">
          Splits
        </ThemedText>
        <ThemedText variant="secondary" color="secondaryText">
          Average {joinFigure(formatPace(mode, activeSeconds, distanceM, region))}
        </ThemedText>
      </View>
      {visibleSplits.map((seconds, index) => (
        <SplitRow
          key={index}
          kilometre={index + 1}
          seconds={seconds}
          barFraction={1 - (BAR_FRACTION_RANGE * (seconds - fastestSeconds)) / rangeSeconds}
          isFastest={index === fastestIndex}
        />
      ))}
      {visibleSplits.length < splitSeconds.length && (
        <Button
          label={`Show all ${splitSeconds.length} splits`}
          variant="tinted"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

interface SplitRowProps {
  kilometre: number;
  seconds: number;
  barFraction: number;
  isFastest: boolean;
}

/** Memoized, because each keystroke in the summary's note renders the card. */
const SplitRow = memo(function SplitRow({
  kilometre,
  seconds,
  barFraction,
  isFastest,
}: SplitRowProps) {
  const { colors } = useTheme();
  const { fontScale } = useResponsiveLayout();
  const timeText = formatSplitTime(seconds);
  const textProps = {
    'aria-hidden': true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: { minWidth: LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
  };

  return (
    <View style={styles.row}>
      <ThemedText {...textProps} variant="secondary" color="secondaryText">
        {kilometre} km
      </ThemedText>
      <View style={styles.bar}>
        <ProgressBar
          label={`Kilometre ${kilometre}: ${timeText}${isFastest ? ', fastest' : ''}`}
          fraction={barFraction}
          color={isFastest ? colors.successFill : colors.chartBar}
        />
      </View>
      <ThemedText {...textProps} variant="secondary" weight="semibold" align="right" isTabular>
        {timeText}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
});
