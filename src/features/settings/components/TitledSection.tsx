import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { SPACING } from '../../../constants/spacing';

export function TitledSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} size="small" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
