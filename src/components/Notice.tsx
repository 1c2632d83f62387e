import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/spacing';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { useTheme } from '../hooks/useTheme';
import type { LabeledAction } from '../types/action';
import type { IconComponent } from '../types/icon';
import { ThemedText } from './ThemedText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';

interface NoticeProps {
  tone: Tone;
  icon: IconComponent;
  title?: string;
  message?: string;
  action?: LabeledAction;
  onDismiss?: () => void;
}

/** A tinted banner for a state that needs the user's attention. */
export function Notice({ tone, icon: Icon, title, message, action, onDismiss }: NoticeProps) {
  const { colors } = useTheme();
  const { isLargeText } = useResponsiveLayout();
  const { foreground, background } = TONES[tone];
  return (
    <LiveRegion
      spokenText={[title, message].filter(Boolean).join('. ')}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.row}>
        {!isLargeText && <Icon size={20} color={colors[foreground]} />}
        <View style={styles.texts}>
          {title !== undefined && (
            <ThemedText variant={message ? 'body' : 'secondary'} weight="semibold">
              {title}
            </ThemedText>
          )}
          {message !== undefined && (
            <ThemedText variant="secondary" color="secondaryText">
              {message}
            </ThemedText>
          )}
        </View>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton
              label="Dismiss"
              icon={X}
              variant="plain"
              color="secondaryText"
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {action && <Button {...action} variant="card" size="small" />}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  dismissButton: { margin: -SPACING.md },
});
