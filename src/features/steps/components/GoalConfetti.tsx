import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { CloverMark } from '../../../components/CloverMark';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useTheme } from '../../../hooks/useTheme';

const PARTICLE_COUNT = 18;
const PARTICLE_COLOR_NAMES = ['goldFill', 'successFill', 'primary'] as const;
const BURST = { duration: 2_400, easing: Easing.out(Easing.cubic) };

interface ParticleProps {
  index: number;
  ringRadius: number;
  progress: SharedValue<number>;
}

function Particle({ index, ringRadius, progress }: ParticleProps) {
  const { colors } = useTheme();
  const { windowWidth } = useResponsiveLayout();
  const colorName = PARTICLE_COLOR_NAMES[index % PARTICLE_COLOR_NAMES.length] ?? 'goldFill';
  const isLarge = index % 2 === 0;
  const angleRadians = (2 * Math.PI * index) / PARTICLE_COUNT;
  const startRadius = ringRadius * 0.85;
  // The card has room beside the ring, but not above or below it.
  const maxRadiusX = Math.min(ringRadius * 1.6, windowWidth / 2 - SPACING.xxl);
  const endRadiusX = isLarge ? maxRadiusX : (ringRadius + maxRadiusX) / 2;
  const endRadiusY = ringRadius * 1.05;

  const burstStyle = useAnimatedStyle(() => {
    const radiusX = interpolate(progress.get(), [0, 1], [startRadius, endRadiusX]);
    const radiusY = interpolate(progress.get(), [0, 1], [startRadius, endRadiusY]);
    return {
      opacity: interpolate(progress.get(), [0, 0.15, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: radiusX * Math.cos(angleRadians) },
        { translateY: radiusY * Math.sin(angleRadians) },
        { rotate: `${progress.get() * (isLarge ? 200 : -160)}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, burstStyle]}>
      <CloverMark size={isLarge ? 22 : 14} color={colors[colorName]} />
    </Animated.View>
  );
}

/** Clovers that burst from a ring once. Under Reduce Motion they skip to their invisible end. */
export function GoalConfetti({ ringRadius }: { ringRadius: number }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, BURST)), [progress]);
  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} ringRadius={ringRadius} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute' },
});
