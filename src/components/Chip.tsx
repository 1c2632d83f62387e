import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/spacing';
import { createStylesHook } from '../hooks/createStylesHook';
import { useTheme } from '../hooks/useTheme';
import type { IconComponent } from '../types/icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibleName?: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  variant?: 'filled' | 'outlined';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
}

/** The touch target extends 4 points above and below the pill, so rows of chips need no row gap. */
export function Chip({
  label,
  accessibleName = label,
  onPress,
  role = 'button',
  isSelected = false,
  variant = 'filled',
  icon: Icon,
  trailingIcon: TrailingIcon,
}: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const unselectedColor = variant === 'filled' ? 'text' : 'secondaryText';
  const color = isSelected ? 'action' : unselectedColor;

  return (
    <Touchable
      label={accessibleName}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, styles[variant], isSelected && styles.selected]}>
        {Icon && <Icon size={16} color={colors[color]} />}
        <ThemedText
          variant="secondary"
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {label}
        </ThemedText>
        {TrailingIcon && <TrailingIcon size={16} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchTarget: { maxWidth: '100%', paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  pill: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.fill, borderColor: colors.fill },
  outlined: { borderColor: colors.border },
  selected: { backgroundColor: colors.actionTint, borderColor: colors.action },
  label: { flexShrink: 1 },
}));
