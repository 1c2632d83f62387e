import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { BackButton } from '../BackButton';
import { ThemedText } from '../ThemedText';

interface StackHeaderProps {
  title: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The header of a pushed screen: an arrow and a left-aligned title on Android, centered on iOS. */
export function StackHeader({ title, leading, actions }: StackHeaderProps) {
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  const isAndroid = Platform.OS === 'android';
  const { isLargeText, isNarrow } = useResponsiveLayout();
  // Equal sides center the title. Where width is scarce, the title takes the leading side's share.
  const leadingWidth = isLargeText || isNarrow ? MIN_TOUCH_SIZE : actionsWidth;
  return (
    <View style={styles.header}>
      <View style={[styles.side, !isAndroid && [styles.growingSide, { minWidth: leadingWidth }]]}>
        {leading ?? <BackButton onPress={navigation.goBack} />}
      </View>
      <ThemedText
        role="heading"
        variant={isAndroid ? 'heading' : 'headline'}
        weight="semibold"
        align={isAndroid ? 'left' : 'center'}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </ThemedText>
      {/* Yoga gives a side no minimum width from its content. */}
      <View style={[styles.growingSide, styles.trailingSide, { minWidth: actionsWidth }]}>
        <View
          onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
          style={styles.side}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  side: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  growingSide: { flexGrow: 1, flexBasis: 0 },
  trailingSide: { flexDirection: 'row', justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
