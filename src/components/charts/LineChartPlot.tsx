import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { ThemedText } from '../ThemedText';
import { calculateAxisTicks, type ChartPoint } from './lineChartGeometry';

/** The value labels extend this far to the left of the plot. */
export const VALUE_AXIS_WIDTH = 20;

/** Keeps a point at an extreme position inside the canvas. */
export const PLOT_PADDING = 8;
const MAX_LARGE_POINT_COUNT = 20;

export interface LineChartPlotProps {
  /** The spoken summary. */
  summary: string;
  /** In ascending order of position. */
  points: readonly ChartPoint[];
  height: number;
  /** Drawn as a dashed line. Points at or above it use the warning color. */
  thresholdValue: number;
  selectedPoint?: ChartPoint;
}

export function LineChartPlot({
  summary,
  points,
  height,
  thresholdValue,
  selectedPoint,
}: LineChartPlotProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const ticks = calculateAxisTicks([thresholdValue, ...points.map(point => point.value)]);
  const maxValue = Math.max(...ticks);
  const valueRange = maxValue - Math.min(...ticks);
  const toX = (point: ChartPoint) =>
    PLOT_PADDING + point.positionFraction * (width - 2 * PLOT_PADDING);
  const toY = (value: number) =>
    PLOT_PADDING + ((maxValue - value) / valueRange) * (height - 2 * PLOT_PADDING);
  const getLineProps = (value: number) => ({ x1: 0, x2: width, y1: toY(value), y2: toY(value) });
  const pointRadius = points.length > MAX_LARGE_POINT_COUNT ? 3.5 : 5;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <Rect
          y={PLOT_PADDING}
          width={width}
          height={toY(thresholdValue) - PLOT_PADDING}
          fill={colors.warningFill}
          fillOpacity={0.08}
        />
        {ticks.map(tick => (
          <Line key={tick} {...getLineProps(tick)} stroke={colors.border} />
        ))}
        <Line {...getLineProps(thresholdValue)} stroke={colors.warning} strokeDasharray="4 4" />
        <Polyline
          points={points.map(point => `${toX(point)},${toY(point.value)}`).join(' ')}
          fill="none"
          stroke={colors.chartBar}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(point => (
          <Circle
            key={point.key}
            cx={toX(point)}
            cy={toY(point.value)}
            r={point === selectedPoint ? PLOT_PADDING - 1 : pointRadius}
            fill={point.value >= thresholdValue ? colors.warning : colors.action}
            stroke={colors.card}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      {ticks.map(tick => (
        <ThemedText
          key={tick}
          variant="caption"
          color="secondaryText"
          allowFontScaling={false}
          style={[styles.tickLabel, { top: toY(tick) }]}
        >
          {tick}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tickLabel: {
    position: 'absolute',
    left: -VALUE_AXIS_WIDTH,
    marginTop: -TEXT_VARIANTS.caption.lineHeight / 2,
  },
});
