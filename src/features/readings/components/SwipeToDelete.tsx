import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useTheme } from '../../../hooks/useTheme';

const DELETE_SWIPE_DISTANCE = 110;

function DeleteBackground({ progress }: { progress: SharedValue<number> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  // A visible background would tint the antialiased corners of a closed row.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.background, visibilityStyle]}>
      <Trash size={18} color={colors.onAction} />
      <ThemedText
        variant="secondary"
        weight="semibold"
        color="onAction"
        maxFontSizeMultiplier={1.3}
      >
        Delete
      </ThemedText>
    </Animated.View>
  );
}

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { windowWidth } = useResponsiveLayout();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe() {
    onDelete();
    // The list recycles this view for another row, and a failed deletion keeps the row.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      // Leaves rightward drags to the navigator's back gesture.
      dragOffsetFromLeft={windowWidth}
      renderRightActions={progress => <DeleteBackground progress={progress} />}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { backgroundColor: colors.card },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.danger,
  },
}));
