import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/spacing';
import { ThemedText } from '../ThemedText';

interface FieldLabelProps {
  label: string;
  /** The current value in words, such as "4 · Warm". */
  valueText?: string;
}

export function FieldLabel({ label, valueText }: FieldLabelProps) {
  return (
    <View style={styles.row}>
      <ThemedText variant="secondary" weight="semibold" style={styles.text}>
        {label}
      </ThemedText>
      {valueText !== undefined && (
        <ThemedText variant="secondary" color="secondaryText" style={styles.text}>
          {valueText}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
