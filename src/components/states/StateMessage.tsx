import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/spacing';
import { ThemedText } from '../ThemedText';

export interface StateMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** The centered layout of an empty, error or denied state. */
export function StateMessage({ illustration, title, message, children }: StateMessageProps) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <ThemedText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText color="secondaryText" align="center" style={styles.message}>
        {message}
      </ThemedText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  illustration: { marginBottom: SPACING.xs },
  title: { alignSelf: 'stretch' },
  message: { width: '100%', maxWidth: 300 },
  actions: { minWidth: 180, maxWidth: '100%', gap: SPACING.xs, marginTop: SPACING.sm },
});
