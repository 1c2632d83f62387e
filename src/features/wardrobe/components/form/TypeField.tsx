import type { Control } from 'react-hook-form';
import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';
import { capitalizeText } from '../../../../utils/text';
import { useChoiceField } from '../../hooks/useChoiceField';
import { ITEM_TYPES, type ItemAttributes } from '../../types';
import { FieldGroup } from './FieldGroup';

export function TypeField({ control }: { control: Control<ItemAttributes> }) {
  const field = useChoiceField(control, 'type');
  return (
    <FieldGroup label="Type" role="radiogroup">
      <ChipRow>
        {ITEM_TYPES.map(type => (
          <Chip
            key={type}
            label={capitalizeText(type)}
            role="radio"
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  );
}
