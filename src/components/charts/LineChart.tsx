import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SPACING } from '../../constants/spacing';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { ThemedText } from '../ThemedText';
import { ChartSelector } from './ChartSelector';
import { ChartTooltip } from './ChartTooltip';
import { calculatePointColumns, type AxisLabel } from './lineChartGeometry';
import {
  LineChartPlot,
  PLOT_PADDING,
  VALUE_AXIS_WIDTH,
  type LineChartPlotProps,
} from './LineChartPlot';

interface LineChartProps extends Omit<LineChartPlotProps, 'selectedPoint'> {
  axisLabels: readonly AxisLabel[];
  /** Names the dashed line in the legend. */
  thresholdLabel: string;
}

const AXIS_LABEL_WIDTH = 48;

export function LineChart({ axisLabels, thresholdLabel, ...plotProps }: LineChartProps) {
  const { colors } = useTheme();
  const { points } = plotProps;
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedPoint = points.find(point => point.key === selectedKey);

  return (
    <View style={styles.chart}>
      {/* The tooltip occupies the legend's row. */}
      <View style={[styles.legend, selectedPoint && styles.invisible]}>
        <Svg width={20} height={2}>
          <Line x1={0} x2={20} y1={1} y2={1} stroke={colors.warning} strokeDasharray="4 4" />
        </Svg>
        <ThemedText variant="caption" weight="medium" color="warning" maxFontSizeMultiplier={1.6}>
          {thresholdLabel}
        </ThemedText>
      </View>
      <View>
        <LineChartPlot {...plotProps} selectedPoint={selectedPoint} />
        <ChartSelector
          columns={calculatePointColumns(points)}
          horizontalMargin={PLOT_PADDING}
          selectedKey={selectedKey}
          onSelect={setSelectedKey}
        />
        {selectedPoint && (
          <ChartTooltip
            text={selectedPoint.description}
            positionFraction={selectedPoint.positionFraction}
          />
        )}
      </View>
      <View aria-hidden style={styles.axis}>
        {axisLabels.map(({ text, positionFraction }) => (
          <ThemedText
            key={text}
            variant="caption"
            color="secondaryText"
            align="center"
            allowFontScaling={false}
            style={[styles.axisLabel, { left: `${positionFraction * 100}%` }]}
          >
            {text}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: VALUE_AXIS_WIDTH },
  axis: { height: TEXT_VARIANTS.caption.lineHeight, marginHorizontal: PLOT_PADDING },
  axisLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH, marginLeft: -AXIS_LABEL_WIDTH / 2 },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  invisible: { opacity: 0 },
});
