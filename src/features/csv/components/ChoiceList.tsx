import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useTheme } from '../../../hooks/useTheme';
import { CategoryBadge } from '../../ledger/components/CategoryBadge';
import type { Choice } from '../utils/formatFields';

interface ChoiceListProps<Value> {
  label: string;
  choices: readonly (Choice<Value> & { badge?: { icon: string; color: string } })[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function ChoiceList<Value extends string | number>({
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
        {choices.map(({ value, label: title, detail, badge }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              label={title}
              accessibilityHint={detail}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
            >
              <ListRow
                title={title}
                subtitle={detail}
                leading={badge && <CategoryBadge icon={badge.icon} color={badge.color} size={32} />}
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
