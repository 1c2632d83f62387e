import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTheme } from '../../hooks/useTheme';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { removeOverlay, type OverlayEntry } from './overlayStore';
import { OVERLAY_TRANSITION_MS, OverlayProgressContext } from './useOverlayProgress';

const TRANSITION = { duration: OVERLAY_TRANSITION_MS, easing: Easing.out(Easing.cubic) };

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTopmost: boolean;
}

export function OverlayLayer({ entry, isTopmost }: OverlayLayerProps) {
  const { id, content, onRequestClose, isClosing } = entry;
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useHardwareBack(onRequestClose, isTopmost);

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, TRANSITION));
    if (!isClosing) return;
    const timeoutId = setTimeout(() => removeOverlay(id), TRANSITION.duration);
    return () => clearTimeout(timeoutId);
  }, [id, isClosing, progress]);

  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={styles.layer}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <OverlayProgressContext value={progress}>{content}</OverlayProgressContext>
      <DoubleTapGuard key={isClosing ? 'closing' : 'opening'} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
