import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../ThemedText';
import type { ChartBar } from './ChartBar';

const LABEL_WIDTH = 48;

interface BarChartLabelsProps {
  bars: readonly ChartBar[];
  labelName: 'axisLabel' | 'valueLabel';
  /** Keeps the row's height, for a tooltip to occupy. */
  isInvisible?: boolean;
}

/** One row of labels, each centered on its bar. A label may be wider than its bar's column. */
export function BarChartLabels({ bars, labelName, isInvisible = false }: BarChartLabelsProps) {
  if (bars.every(bar => bar[labelName] === undefined)) return null;
  return (
    <View aria-hidden style={[styles.row, isInvisible && styles.invisible]}>
      {bars.map(
        (bar, index) =>
          bar[labelName] !== undefined && (
            <ThemedText
              key={bar.key}
              variant="caption"
              weight={bar.isCurrent ? 'semibold' : 'regular'}
              color={bar.isCurrent ? 'text' : 'secondaryText'}
              align="center"
              allowFontScaling={false}
              style={[styles.label, { left: `${((index + 0.5) / bars.length) * 100}%` }]}
            >
              {bar[labelName]}
            </ThemedText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 16 },
  invisible: { opacity: 0 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
