import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { IconButton } from '../../../../components/IconButton';
import { updateItemFilter } from '../../store/itemFilterStore';
import type { ItemSortOrder } from '../../types';
import { OptionSheet } from './OptionSheet';

const SORT_ORDER_CHOICES: { value: ItemSortOrder; label: string }[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'leastWorn', label: 'Least worn first' },
];

export function SortButton({ sortOrder }: { sortOrder: ItemSortOrder }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Sort"
        icon={ArrowUpDown}
        color={sortOrder === 'newest' ? 'text' : 'action'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Sort"
          options={SORT_ORDER_CHOICES}
          value={sortOrder}
          onChange={value => updateItemFilter({ sortOrder: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
