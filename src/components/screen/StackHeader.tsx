import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { ThemedText } from '../ThemedText';
import { IconButton } from '../IconButton';

interface StackHeaderProps {
  title: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The header of a pushed screen: an arrow and a left-aligned title on Android, centered on iOS. */
export function StackHeader({ title, leading, actions }: StackHeaderProps) {
  const navigation = useNavigation();
  const isAndroid = Platform.OS === 'android';
  return (
    <View style={styles.header}>
      <View style={[styles.side, !isAndroid && styles.growingSide]}>
        {leading ?? (
          <IconButton
            label="Back"
            icon={isAndroid ? ArrowLeft : ChevronLeft}
            variant={isAndroid ? 'plain' : 'outlined'}
            onPress={navigation.goBack}
          />
        )}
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
      <View style={[styles.side, styles.growingSide, styles.actions]}>{actions}</View>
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
  side: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  growingSide: { flexGrow: 1 },
  actions: { justifyContent: 'flex-end', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
