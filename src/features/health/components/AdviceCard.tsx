import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ThemedText } from '../../../components/ThemedText';
import { TONES, type Tone } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useTheme } from '../../../hooks/useTheme';
import type { LabeledAction } from '../../../types/action';
import type { IconComponent } from '../../../types/icon';

interface AdviceCardProps {
  title: string;
  text: string;
  icon: IconComponent;
  tone: Tone;
  action?: LabeledAction;
}

export function AdviceCard({ title, text, icon, tone, action }: AdviceCardProps) {
  const { colors } = useTheme();
  const { isLargeText } = useResponsiveLayout();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      {!isLargeText && <IconCircle icon={icon} color={colors[foreground]} />}
      <View style={styles.content}>
        <View accessible style={styles.texts}>
          <ThemedText weight="semibold">{title}</ThemedText>
          <ThemedText variant="secondary" color="secondaryText">
            {text}
          </ThemedText>
        </View>
        {action && <Button {...action} variant="card" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: SPACING.md },
  texts: { gap: SPACING.xxs },
  action: { alignSelf: 'flex-start' },
});
