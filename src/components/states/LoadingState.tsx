import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';

/** A skeleton with one pulsing block for each of `blockHeights`. */
export function LoadingState({ blockHeights }: { blockHeights: readonly number[] }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: SPACING.md },
  block: { borderRadius: RADIUS.card, backgroundColor: colors.border },
}));
