import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { MODE_ICONS, MODE_TITLES, type WorkoutMode } from '../../../constants/workoutModes';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { formatKcal, joinFigure } from '../utils/workoutFormats';
import { calculateKcal } from '../utils/workoutModes';

interface ModeCardProps {
  mode: WorkoutMode;
  weightKg: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ModeCard({ mode, weightKg, isSelected, onPress }: ModeCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { region } = useServices();
  const { isShort } = useResponsiveLayout();
  const hourlyKcal = joinFigure(formatKcal(calculateKcal(mode, weightKg, 3600), region));

  return (
    <Touchable
      label={MODE_TITLES[mode]}
      accessibilityHint={`${hourlyKcal} an hour`}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.iconRow}>
        <View style={styles.iconBackground}>
          <IconCircle {...MODE_ICONS[mode]} size={isShort ? 36 : 46} />
        </View>
        {isSelected && <CircleCheck size={24} color={colors.action} />}
      </View>
      <View>
        <ThemedText variant="headline" maxFontSizeMultiplier={1.5}>
          {MODE_TITLES[mode]}
        </ThemedText>
        <ThemedText variant="secondary" color="secondaryText" maxFontSizeMultiplier={1.6}>
          {hourlyKcal} an&nbsp;hour
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexGrow: 1,
    gap: 10,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.action, backgroundColor: colors.actionTint },
  // The circle is translucent, and would mix with the tint of a selected card.
  iconBackground: { borderRadius: RADIUS.pill, backgroundColor: colors.card },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: 6 },
}));
