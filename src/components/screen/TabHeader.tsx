import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/spacing';
import { ThemedText } from '../ThemedText';
import { IconButton } from '../IconButton';

interface TabHeaderProps {
  title: string;
  /** One line of context above the title. */
  overline: string;
  /** Controls before the settings button. */
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <ThemedText variant="secondary" color="secondaryText" maxFontSizeMultiplier={1.2}>
          {overline}
        </ThemedText>
        <ThemedText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          {title}
        </ThemedText>
      </View>
      {actions}
      <IconButton
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg + SPACING.xxs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
