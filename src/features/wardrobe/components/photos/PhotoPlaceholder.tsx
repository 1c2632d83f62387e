import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../../components/ThemedText';
import { SPACING } from '../../../../constants/spacing';
import { useTheme } from '../../../../hooks/useTheme';
import type { IconComponent } from '../../../../types/icon';

export function PhotoPlaceholder({ icon: Icon, label }: { icon: IconComponent; label?: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.placeholder}>
      <Icon size={22} color={colors.secondaryText} />
      {label !== undefined && (
        <ThemedText
          variant="caption"
          weight="medium"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
