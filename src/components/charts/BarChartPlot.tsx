import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';
import type { ThemeColors } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import type { ChartBar } from './ChartBar';
import { useAnimatedFraction } from './useAnimatedFraction';

const MIN_BAR_HEIGHT = 3;
const MIN_CHECKED_BAR_WIDTH = 14;

interface BarChartPlotProps {
  summary: string;
  bars: readonly ChartBar[];
  height: number;
  goalValue?: number;
  selectedBar?: ChartBar;
}

function getBarWidth(barCount: number): number {
  if (barCount <= 7) return 24;
  return barCount <= 12 ? 16 : 6;
}

function getBarColor(bar: ChartBar, colors: ThemeColors): string {
  if (bar.isFuture) return colors.fill;
  if (bar.isGoalMet) return colors.successFill;
  return bar.isCurrent ? colors.action : colors.chartBar;
}

export function BarChartPlot({
  summary,
  bars,
  height,
  goalValue = 0,
  selectedBar,
}: BarChartPlotProps) {
  const { colors } = useTheme();
  const growth = useAnimatedFraction(1);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));

  const barWidth = getBarWidth(bars.length);
  const maxValue = Math.max(1, goalValue, ...bars.map(bar => bar.value));
  const goalY = Math.max(1, height * (1 - goalValue / maxValue));
  const shapes = bars.map((bar, index) => ({
    bar,
    centerX: `${((index + 0.5) / bars.length) * 100}%` as const,
    barHeight: Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * height),
  }));
  const selectedX = shapes.find(({ bar }) => bar === selectedBar)?.centerX;
  const checkedShapes = shapes.filter(
    ({ bar, barHeight }) =>
      bar.isGoalMet && barWidth >= MIN_CHECKED_BAR_WIDTH && barHeight >= barWidth,
  );

  return (
    <View accessible role="img" aria-label={summary} style={{ height }}>
      {goalValue > 0 && (
        <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
          <Line
            x1={0}
            x2="100%"
            y1={goalY}
            y2={goalY}
            stroke={colors.secondaryText}
            strokeOpacity={0.35}
            strokeDasharray="3 3"
          />
        </Svg>
      )}
      <Animated.View style={[styles.bars, growthStyle]}>
        <Svg width="100%" height={height}>
          {selectedX && (
            <Line x1={selectedX} x2={selectedX} y1={0} y2={height} stroke={colors.text} />
          )}
          {shapes.map(({ bar, centerX, barHeight }) => (
            <Rect
              key={bar.key}
              x={centerX}
              y={height - barHeight}
              width={barWidth}
              height={barHeight}
              rx={Math.min(barWidth, barHeight) / 2}
              transform={`translate(${-barWidth / 2} 0)`}
              fill={bar === selectedBar ? colors.text : getBarColor(bar, colors)}
            />
          ))}
        </Svg>
        {checkedShapes.map(({ bar, centerX, barHeight }) => (
          <View
            key={bar.key}
            style={[
              styles.check,
              {
                left: centerX,
                top: height - barHeight,
                width: barWidth,
                marginLeft: -barWidth / 2,
              },
            ]}
          >
            <Check
              size={barWidth * 0.6}
              color={bar === selectedBar ? colors.card : colors.onFeatureCard}
              strokeWidth={3}
            />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { transformOrigin: 'bottom' },
  check: { position: 'absolute', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});
