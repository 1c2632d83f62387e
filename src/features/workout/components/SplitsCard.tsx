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
import { createSplitBars, type SplitBar } from '../utils/splitBars';
import { formatPace, formatSplitTime, joinFigure } from '../utils/workoutFormats';

const COLLAPSED_SPLIT_COUNT = 6;
const MAX_FONT_SCALE = 1.5;
const LABEL_WIDTH = 52;

/** Shows the time of each kilometre. A longer bar is a faster kilometre. */
export function SplitsCard({ workout }: { workout: WorkoutWithSplits }) {
  const { region } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const { mode, activeSeconds, distanceM, splitSeconds } = workout;
  if (splitSeconds.length === 0) return null;

  const bars = createSplitBars(splitSeconds);
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_SPLIT_COUNT);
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
      {visibleBars.map(bar => (
        <SplitRow key={bar.kilometre} {...bar} />
      ))}
      {visibleBars.length < bars.length && (
        <Button
          label={`Show all ${bars.length} splits`}
          variant="tinted"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

/** Memoized, because each keystroke in the summary's note renders the card. */
const SplitRow = memo(function SplitRow({ kilometre, seconds, fraction, isFastest }: SplitBar) {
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
          fraction={fraction}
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
