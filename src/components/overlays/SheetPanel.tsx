import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACING } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { IconButton } from '../IconButton';
import { FormScrollView } from '../screen/FormScrollView';
import { KeyboardFooter } from '../screen/KeyboardFooter';
import { OverlayTitle } from './OverlayTitle';
import { useOverlayProgress } from './useOverlayProgress';

const CLOSE_DRAG_DISTANCE = 90;
const CLOSE_DRAG_VELOCITY = 900;

export interface SheetPanelProps {
  title: string;
  /** Icon buttons beside the close button. */
  headerActions?: ReactNode;
  /** Stays visible above the keyboard while `children` scroll. */
  footer?: ReactNode;
  onRequestClose: () => void;
  children: ReactNode;
}

export function SheetPanel({
  title,
  headerActions,
  footer,
  onRequestClose,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { windowHeight } = useResponsiveLayout();
  const progress = useOverlayProgress();
  const dragDistance = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      const isClosingDrag =
        dragDistance.get() > CLOSE_DRAG_DISTANCE || event.velocityY > CLOSE_DRAG_VELOCITY;
      if (isClosingDrag && !event.canceled) scheduleOnRN(onRequestClose);
      dragDistance.set(withTiming(0));
    },
  });

  const transitionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, transitionStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.dragHandle} />
            <View style={styles.header}>
              <OverlayTitle maxFontSizeMultiplier={1.3} style={styles.title}>
                {title}
              </OverlayTitle>
              {headerActions}
              <IconButton label="Close" icon={X} variant="filled" onPress={onRequestClose} />
            </View>
          </View>
        </GestureDetector>
        <FormScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
        <KeyboardFooter>{footer}</KeyboardFooter>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  dragHandle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: 11,
    paddingVertical: 6,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
