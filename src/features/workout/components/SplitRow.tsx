import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { ThemedText } from '../../../components/ThemedText';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useTheme } from '../../../hooks/useTheme';
import { formatSplitTime } from '../../../utils/durationFormats';
import type { SplitBar } from '../utils/splitBars';

const MAX_FONT_SCALE = 1.5;
const LABEL_WIDTH = 56;

/** Memoized, because each keystroke in the summary's note renders the card. */
export const SplitRow = memo(function SplitRow({
  kilometre,
  seconds,
  fraction,
  isFastest,
}: SplitBar) {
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
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
});
