import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { OverlayTitle } from './OverlayTitle';
import { useOverlayProgress } from './useOverlayProgress';

export interface DialogPanelProps {
  title: string;
  children: ReactNode;
}

export function DialogPanel({ title, children }: DialogPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useOverlayProgress();
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));

  return (
    <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, transitionStyle]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <OverlayTitle>{title}</OverlayTitle>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: SPACING.md, padding: 20 },
}));
