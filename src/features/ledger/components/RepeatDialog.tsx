import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Dialog } from '../../../components/overlays/Dialog';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useTheme } from '../../../hooks/useTheme';
import type { Frequency } from '../types';
import { FREQUENCY_OPTIONS } from '../utils/recurrence';

const OPTIONS = [{ value: null, label: 'Never' }, ...FREQUENCY_OPTIONS];

interface RepeatDialogProps {
  frequency: Frequency | null;
  onChange: (frequency: Frequency | null) => void;
  onClose: () => void;
}

export function RepeatDialog({ frequency, onChange, onClose }: RepeatDialogProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Dialog title="Repeat" onClose={onClose}>
      <ThemedText color="secondaryText">We'll add this expense each time it's due.</ThemedText>
      <View role="radiogroup" aria-label="Frequency" style={styles.options}>
        {OPTIONS.map(({ value, label }) => {
          const isSelected = value === frequency;
          return (
            <Touchable
              key={label}
              label={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onChange(value);
                onClose();
              }}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <ThemedText weight="medium" color={isSelected ? 'action' : 'text'}>
                {label}
              </ThemedText>
              {isSelected && <Check size={20} color={colors.action} />}
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  options: { gap: SPACING.sm },
  option: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    backgroundColor: colors.fill,
  },
  selectedOption: { backgroundColor: colors.actionTint },
}));
