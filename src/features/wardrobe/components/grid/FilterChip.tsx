import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from '../../../../components/Chip';
import { capitalizeText } from '../../../../utils/text';
import type { ItemType, SeasonTag } from '../../types';
import { createOptions } from '../../utils/itemLabels';
import { OptionSheet } from './OptionSheet';

interface FilterChipProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value extends ItemType | SeasonTag>({
  label,
  values,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value && capitalizeText(value);
  return (
    <>
      <Chip
        label={valueLabel ?? label}
        accessibleName={valueLabel ? `${label}: ${valueLabel}` : label}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: `Any ${label.toLowerCase()}` }, ...createOptions(values)]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
