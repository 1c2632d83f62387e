import { RADIUS, SPACING } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import type { IconComponent } from '../../types/icon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface OptionTileProps {
  label: string;
  icon: IconComponent;
  /** Defaults to the color of the label. */
  iconColor?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single choice, with its icon above its label. */
export function OptionTile({ label, icon: Icon, iconColor, isSelected, onPress }: OptionTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isSelected ? 'action' : 'text';
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Icon size={24} color={iconColor ?? colors[labelColor]} />
      <ThemedText
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selectedTile: { borderColor: colors.action, backgroundColor: colors.actionTint },
  label: { maxWidth: '100%', fontSize: 13, letterSpacing: -0.15 },
}));
