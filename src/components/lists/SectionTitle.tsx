import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/spacing';
import type { LabeledAction } from '../../types/action';
import { ThemedText } from '../ThemedText';
import { Button } from '../Button';

interface SectionTitleProps {
  title: string;
  /** `small` is for groups inside a list or a settings screen. */
  size?: 'regular' | 'small';
  /** Trailing text, such as the group's total. */
  detail?: string;
  action?: LabeledAction;
}

export function SectionTitle({ title, size = 'regular', detail, action }: SectionTitleProps) {
  const isSmall = size === 'small';
  return (
    <View style={styles.row}>
      <ThemedText
        role="heading"
        variant={isSmall ? 'secondary' : 'headline'}
        weight="semibold"
        color={isSmall ? 'secondaryText' : 'text'}
        style={styles.text}
      >
        {title}
      </ThemedText>
      {detail !== undefined && (
        <ThemedText variant="secondary" weight="semibold" color="secondaryText" style={styles.text}>
          {detail}
        </ThemedText>
      )}
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xxs,
    paddingTop: SPACING.xs,
  },
  text: { flexShrink: 1 },
  action: { marginVertical: -11, marginHorizontal: -14 },
});
