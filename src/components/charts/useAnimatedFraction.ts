import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { clampNumber } from '../../utils/clampNumber';

const GROWTH = { duration: 700, easing: Easing.out(Easing.cubic) };

/**
 * Animates from 0 to `fraction`, clamped to the range 0 to 1, on the UI thread.
 * Reanimated skips the animation when Reduce Motion is on.
 */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(clampNumber(fraction, 0, 1), GROWTH));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
