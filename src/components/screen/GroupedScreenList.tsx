import type { ReactNode } from 'react';
import { ListGroupItem } from '../lists/ListGroupItem';
import { ScreenList, type ScreenListProps } from './ScreenList';

interface GroupedScreenListProps<Item> extends Omit<ScreenListProps<Item>, 'renderItem'> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A `ScreenList` whose rows form one card. */
export function GroupedScreenList<Item>({ renderRow, ...listProps }: GroupedScreenListProps<Item>) {
  return (
    <ScreenList
      {...listProps}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === listProps.data.length - 1}>
          {renderRow(item)}
        </ListGroupItem>
      )}
    />
  );
}
