import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ThemedText } from '../../../../components/ThemedText';
import { Touchable } from '../../../../components/Touchable';
import { BUTTON_HEIGHT, SPACING } from '../../../../constants/spacing';
import { useTheme } from '../../../../hooks/useTheme';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also follows `onChange`. */
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const { colors } = useTheme();
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.label}
                label={option.label}
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                  onChange(option.value);
                  onClose();
                }}
                style={styles.option}
              >
                <ThemedText
                  weight="medium"
                  color={isSelected ? 'action' : 'text'}
                  style={styles.label}
                >
                  {option.label}
                </ThemedText>
                {isSelected && <Check size={20} color={colors.action} />}
              </Touchable>
            );
          })}
        </ListGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
