import { View } from 'react-native';
import { SPACING } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { ThemedText } from '../ThemedText';

/** The space that a tooltip needs above a chart without value labels. */
export const TOOLTIP_CLEARANCE = 36;

interface ChartTooltipProps {
  text: string;
  /** The horizontal position in the parent, from 0 to 1. */
  positionFraction: number;
}

/** Shows the selected value just above its parent, without leaving the parent's width. */
export function ChartTooltip({ text, positionFraction }: ChartTooltipProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: positionFraction }} />
      <View style={styles.tooltip}>
        <ThemedText variant="caption" weight="semibold" color="card" maxFontSizeMultiplier={1.3}>
          {text}
        </ThemedText>
      </View>
      <View style={{ flexGrow: 1 - positionFraction }} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    flexDirection: 'row',
    paddingBottom: SPACING.xxs,
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.text,
  },
}));
