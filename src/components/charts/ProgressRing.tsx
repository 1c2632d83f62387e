import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { BrandGradient } from '../BrandGradient';
import { getProgressAccessibilityProps } from './getProgressAccessibilityProps';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ProgressRingProps {
  /** The spoken summary. */
  label: string;
  fraction: number;
  size: number;
  strokeWidth: number;
  /** Defaults to the brand's gradient. */
  color?: string;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  fraction,
  size,
  strokeWidth,
  color,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const animatedFraction = useAnimatedFraction(fraction);

  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const halfArc = `a${radius} ${radius} 0 0 1 0`;
  // Two half arcs, clockwise from the top.
  const circlePath = `M${size / 2} ${strokeWidth / 2} ${halfArc} ${2 * radius} ${halfArc} ${-2 * radius}`;

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
    // An empty dash would still draw its round cap.
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.ring, { width: size, height: size, padding: strokeWidth * 1.25 }]}>
      <View {...getProgressAccessibilityProps(label, fraction)} style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <BrandGradient id={gradientId} x1={0.85} y1={0.1} x2={0.1} y2={0.85} />
          <Path d={circlePath} fill="none" stroke={colors.fill} strokeWidth={strokeWidth} />
          <AnimatedPath
            d={circlePath}
            fill="none"
            stroke={color ?? `url(#${gradientId})`}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
