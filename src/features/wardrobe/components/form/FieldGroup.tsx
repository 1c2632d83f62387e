import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../../../components/forms/FieldLabel';
import { SPACING } from '../../../../constants/spacing';

interface FieldGroupProps {
  label: string;
  role: 'group' | 'radiogroup';
  valueText?: string;
  children: ReactNode;
}

/** A labelled set of checkboxes or radio buttons. */
export function FieldGroup({ label, role, valueText, children }: FieldGroupProps) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      <FieldLabel label={label} valueText={valueText} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.xxs, marginBottom: -SPACING.xs } });
