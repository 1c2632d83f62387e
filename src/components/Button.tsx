import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../constants/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/spacing';
import { useTheme } from '../hooks/useTheme';
import type { IconComponent } from '../types/icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS = {
  primary: { foreground: 'onAction', background: 'action' },
  tinted: { foreground: 'action', background: 'actionTint' },
  neutral: { foreground: 'text', background: 'fill' },
  card: { foreground: 'text', background: 'card' },
  inverse: { foreground: 'featureCard', background: 'onFeatureCard' },
  danger: { foreground: 'onAction', background: 'danger' },
  text: { foreground: 'action' },
  dangerText: { foreground: 'danger' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibleName?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. For work that takes noticeable time. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background }: ButtonColors = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {Icon && !isBusy && <Icon size={isSmall ? 18 : 20} color={colors[foreground]} />}
      <ThemedText
        variant={isSmall ? 'secondary' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: RADIUS.input },
  label: { flexShrink: 1 },
});
