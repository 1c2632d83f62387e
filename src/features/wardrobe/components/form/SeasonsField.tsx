import Check from 'lucide-react-native/icons/check';
import type { Control } from 'react-hook-form';
import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';
import { capitalizeText } from '../../../../utils/text';
import { useChoiceField } from '../../hooks/useChoiceField';
import { SEASON_TAGS, type ItemAttributes } from '../../types';
import { toggleSeasonTag } from '../../utils/seasons';
import { FieldGroup } from './FieldGroup';

export function SeasonsField({ control }: { control: Control<ItemAttributes> }) {
  const field = useChoiceField(control, 'seasons');
  return (
    <FieldGroup label="Seasons" role="group">
      <ChipRow>
        {SEASON_TAGS.map(tag => {
          const isSelected = field.value.includes(tag);
          return (
            <Chip
              key={tag}
              label={capitalizeText(tag)}
              role="checkbox"
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => field.onChange(toggleSeasonTag(field.value, tag))}
            />
          );
        })}
      </ChipRow>
    </FieldGroup>
  );
}
