import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { RADIUS } from '../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { BrandGradient } from '../BrandGradient';
import { getProgressAccessibilityProps } from './getProgressAccessibilityProps';
import { useAnimatedFraction } from './useAnimatedFraction';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** The spoken summary. */
  label: string;
  fraction: number;
  /** Defaults to the brand's gradient. */
  color?: string;
  trackColor?: string;
}

export function ProgressBar({ label, fraction, color, trackColor }: ProgressBarProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[styles.bar, { backgroundColor: trackColor ?? colors.fill }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: color }, widthStyle]}>
        {color === undefined && (
          <Svg width="100%" height={BAR_HEIGHT} viewBox="0 0 1 1" preserveAspectRatio="none">
            <BrandGradient id={gradientId} />
            <Rect width={1} height={1} fill={`url(#${gradientId})`} />
          </Svg>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, overflow: 'hidden', borderRadius: RADIUS.pill },
});
