import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/spacing';
import { useTheme } from '../hooks/useTheme';
import type { IconComponent } from '../types/icon';
import { ThemedText } from './ThemedText';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
  /** Bounds the system font scale, for a pill inside a fixed-size shape such as a ring. */
  maxFontScale?: number;
}

export function StatusPill({ label, tone, icon: Icon, maxFontScale = 1.6 }: StatusPillProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {Icon && <Icon size={15} color={colors[foreground]} strokeWidth={2.25} />}
      <ThemedText
        variant="secondary"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
