import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/spacing';

interface ChipRowProps {
  /** `scroll` extends through the parent's 16-point margins, to the edges of the screen. */
  overflow?: 'wrap' | 'scroll';
  children: ReactNode;
}

export function ChipRow({ overflow = 'wrap', children }: ChipRowProps) {
  if (overflow === 'wrap') {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
