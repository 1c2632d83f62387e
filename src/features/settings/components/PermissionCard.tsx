import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { StatusPill } from '../../../components/StatusPill';
import { ThemedText } from '../../../components/ThemedText';
import type { Tone } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import type { PermissionStatus } from '../../../services/Permission';
import type { LabeledAction } from '../../../types/action';
import type { IconComponent } from '../../../types/icon';

type CardStatus = PermissionStatus | 'loading' | 'failed';

const STATUS_PILLS: Record<CardStatus, { label: string; tone: Tone }> = {
  loading: { label: 'Checking…', tone: 'neutral' },
  failed: { label: "Couldn't check", tone: 'warning' },
  granted: { label: 'Allowed', tone: 'success' },
  denied: { label: 'Off', tone: 'warning' },
  undetermined: { label: 'Not set up', tone: 'neutral' },
  unavailable: { label: 'Unavailable', tone: 'neutral' },
};

export interface PermissionDescription {
  title: string;
  icon: IconComponent;
  iconColor: string;
  purpose: string;
}

interface PermissionCardProps extends PermissionDescription {
  status: CardStatus;
  /** Explains `status`, or how to change it. */
  hint?: string;
  action?: LabeledAction;
  /** Replaces `action` while `status` is `failed`. */
  onRetry: () => void;
}

export function PermissionCard({
  title,
  icon,
  iconColor,
  purpose,
  status,
  hint,
  action,
  onRetry,
}: PermissionCardProps) {
  const { isLargeText } = useResponsiveLayout();
  const pill = STATUS_PILLS[status];
  const buttonAction = status === 'failed' ? { label: 'Retry', onPress: onRetry } : action;
  return (
    <Card style={styles.card}>
      <View accessible role="heading" aria-label={`${title}: ${pill.label}`} style={styles.header}>
        {!isLargeText && <IconCircle icon={icon} color={iconColor} size={32} />}
        <ThemedText variant="headline" style={styles.title}>
          {title}
        </ThemedText>
        <StatusPill {...pill} />
      </View>
      <ThemedText variant="secondary" color="secondaryText">
        {purpose}
      </ThemedText>
      {hint !== undefined && <ThemedText variant="secondary">{hint}</ThemedText>}
      {buttonAction && (
        <Button
          {...buttonAction}
          accessibleName={`${buttonAction.label}: ${title}`}
          variant={status === 'granted' ? 'neutral' : 'tinted'}
          size="small"
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1 },
  button: { marginTop: SPACING.xs },
});
