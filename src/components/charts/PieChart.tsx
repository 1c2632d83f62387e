import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { findArcAtPoint, layOutArcs } from './pieChartGeometry';
import { useAnimatedFraction } from './useAnimatedFraction';

const SLICE_GAP = 2.5;
const RING_WIDTH_RATIO = 0.16;

interface PieSlice {
  key: string;
  /** Must be positive. */
  value: number;
  color: string;
}

interface PieChartProps {
  /** The spoken summary. Slices are not focusable, so the parent must offer another way to select. */
  summary: string;
  slices: readonly PieSlice[];
  size: number;
  selectedKey: string | null;
  /** Receives `null` for a tap on the selected slice or on the center. */
  onSelect: (key: string | null) => void;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function PieChart({
  summary,
  slices,
  size,
  selectedKey,
  onSelect,
  children,
}: PieChartProps) {
  const ringWidth = size * RING_WIDTH_RATIO;
  const radius = (size - ringWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const gap = slices.length > 1 ? SLICE_GAP : 0;
  const arcs = layOutArcs(slices);

  const growth = useAnimatedFraction(1);
  const growthStyle = useAnimatedStyle(() => ({
    opacity: growth.get(),
    transform: [{ rotate: `${(growth.get() - 1) * 60}deg` }, { scale: 0.85 + 0.15 * growth.get() }],
  }));

  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: ({ x, y }) => {
      const key = findArcAtPoint(arcs, x / size, y / size)?.key ?? null;
      onSelect(key === selectedKey ? null : key);
    },
  });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        style={[styles.chart, { width: size, height: size, padding: ringWidth * 1.15 }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, growthStyle]}>
          <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
            {arcs.map(({ key, color, startFraction, endFraction }) => (
              <Circle
                key={key}
                r={radius}
                transform={`rotate(${startFraction * 360 - 90})`}
                fill="none"
                stroke={color}
                strokeWidth={ringWidth}
                strokeDasharray={[
                  Math.max(1, (endFraction - startFraction) * circumference - gap),
                  circumference,
                ]}
                opacity={selectedKey === null || key === selectedKey ? 1 : 0.25}
              />
            ))}
          </Svg>
        </Animated.View>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { alignItems: 'center', justifyContent: 'center' } });
