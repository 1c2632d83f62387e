import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { Dialog } from '../../../components/overlays/Dialog';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useTheme } from '../../../hooks/useTheme';
import type { TaskProgress } from '../hooks/useProgressTask';

interface ProgressDialogProps extends TaskProgress {
  /** Omits the bar, for a task that never reports its progress. */
  isIndeterminate?: boolean;
}

function ignoreCloseRequest(): void {}

/** Blocks the app, Back included, so that the user changes no data while a task runs. */
export function ProgressDialog({ title, percent, isIndeterminate = false }: ProgressDialogProps) {
  const { colors } = useTheme();
  return (
    <Dialog title={title} onClose={ignoreCloseRequest}>
      <View style={styles.row}>
        <ThemedText color="secondaryText" style={styles.message}>
          Keep the app open.
        </ThemedText>
        {percent === null ? (
          <ActivityIndicator aria-hidden color={colors.action} />
        ) : (
          <ThemedText weight="semibold" color="action" isTabular>
            {percent}%
          </ThemedText>
        )}
      </View>
      {!isIndeterminate && (
        <View style={styles.bar}>
          <ProgressBar label={title} fraction={(percent ?? 0) / 100} />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: -SPACING.xs },
  message: { flex: 1 },
  bar: { paddingVertical: SPACING.xs },
});
