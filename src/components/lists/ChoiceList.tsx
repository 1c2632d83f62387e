import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import type { Choice } from '../../types/choice';
import { Touchable } from '../Touchable';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface ChoiceListProps<Value> {
  label: string;
  choices: readonly (Choice<Value> & { leading?: ReactNode })[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function ChoiceList<Value extends string | number | null>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceListProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {choices.map(({ value, label: title, detail, leading }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={String(value)}
              role="radio"
              label={title}
              accessibilityHint={detail}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
            >
              <ListRow
                title={title}
                subtitle={detail}
                leading={leading}
                trailing={
                  <View style={[styles.radio, isSelected && styles.selectedRadio]}>
                    {isSelected && <Check size={14} strokeWidth={3} color={colors.onAction} />}
                  </View>
                }
              />
            </Touchable>
          );
        })}
      </ListGroup>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  selectedRadio: { borderColor: colors.action, backgroundColor: colors.action },
}));
