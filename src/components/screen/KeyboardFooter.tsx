import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/spacing';

/** Ends a screen or sheet. It keeps `children` above the home bar and the keyboard. */
export function KeyboardFooter({ children }: { children: ReactNode }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The library reports the keyboard's height as a negative translation.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const paddingStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardTranslation.get()) + SPACING.sm,
  }));

  return <Animated.View style={[styles.footer, paddingStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
