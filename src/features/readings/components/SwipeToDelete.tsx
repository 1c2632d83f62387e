import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useTheme } from '../../../hooks/useTheme';

const DELETE_SWIPE_DISTANCE = 110;
/** A swipe counts as far as its final velocity would carry it in this time. */
const MOMENTUM_SECONDS = 0.05;

/** Lies beyond the row's right edge, so it is clipped until the row moves. */
function DeleteLabel() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.label}>
      <Trash size={18} color={colors.onAction} />
      <ThemedText
        variant="secondary"
        weight="semibold"
        color="onAction"
        maxFontSizeMultiplier={1.3}
      >
        Delete
      </ThemedText>
    </View>
  );
}

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** The parent must clip its overflow. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const [wasSwiped, setWasSwiped] = useState(false);
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const swipeGesture = usePanGesture({
    // Leaves rightward drags to the navigator's back gesture, and vertical ones to the list.
    activeOffsetX: -10,
    failOffsetY: [-15, 15],
    onActivate: () => {
      scheduleOnRN(setWasSwiped, true);
    },
    onUpdate: event => {
      offsetX.set(Math.min(0, event.translationX));
    },
    onDeactivate: event => {
      const distance = -(event.translationX + event.velocityX * MOMENTUM_SECONDS);
      if (!event.canceled && distance > DELETE_SWIPE_DISTANCE) scheduleOnRN(onDelete);
      // The list recycles this view for another row, and a failed deletion keeps the row.
      offsetX.set(withTiming(0));
    },
  });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={offsetStyle}>
        {children}
        {wasSwiped && <DeleteLabel />}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  label: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.danger,
  },
}));
