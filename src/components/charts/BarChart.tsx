import { StyleSheet, View } from 'react-native';
import { BarChartLabels } from './BarChartLabels';
import { BarChartPlot } from './BarChartPlot';
import type { ChartBar } from './ChartBar';
import { ChartSelector } from './ChartSelector';
import { ChartTooltip } from './ChartTooltip';

interface BarChartProps {
  /** The spoken summary. */
  summary: string;
  bars: readonly ChartBar[];
  /** The height of the tallest bar. */
  height: number;
  /** Draws a dashed line at this value. */
  goalValue?: number;
  selectedKey: string | null;
  /** Receives `null` when the selection is cleared. */
  onSelect: (key: string | null) => void;
}

export function BarChart({ selectedKey, onSelect, ...plotProps }: BarChartProps) {
  const { bars } = plotProps;
  const selectedIndex = bars.findIndex(bar => bar.key === selectedKey);
  const selectedBar = bars[selectedIndex];
  const lastSelectableIndex = bars.map(bar => !bar.isFuture).lastIndexOf(true);
  const columns = bars
    .slice(0, lastSelectableIndex + 1)
    .map(bar => ({ ...bar, widthFraction: 1 / bars.length }));

  return (
    <View style={styles.chart}>
      <BarChartLabels bars={bars} labelName="valueLabel" isInvisible={selectedBar !== undefined} />
      <View>
        <BarChartPlot {...plotProps} selectedBar={selectedBar} />
        <ChartSelector columns={columns} selectedKey={selectedKey} onSelect={onSelect} />
        {selectedBar && (
          <ChartTooltip
            text={selectedBar.description}
            positionFraction={(selectedIndex + 0.5) / bars.length}
          />
        )}
      </View>
      <BarChartLabels bars={bars} labelName="axisLabel" />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: 6 } });
