import { useEffect } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { PageDirection } from '../types';

/** Lasts as long as `DoubleTapGuard`, so a button that has fully appeared takes a press. */
const TRANSITION = { duration: 300, easing: Easing.out(Easing.quad) };
const SLIDE_DISTANCE = 48;

/** Returns the styles that animate a page in when it mounts. */
export function usePageTransition(direction: PageDirection) {
  const progress = useSharedValue(direction === 0 ? 1 : 0);
  useEffect(() => progress.set(withTiming(1, TRANSITION)), [progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - progress.get()) * direction * SLIDE_DISTANCE }],
  }));

  return { fadeStyle, slideStyle };
}
