import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { ScreenList } from '../../../../components/screen/ScreenList';
import { SPACING } from '../../../../constants/spacing';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import type { ClothingItem, ItemSortOrder } from '../../types';
import { ItemTile } from './ItemTile';
import { NoMatchState } from './NoMatchState';

const COLUMN_GAP = 9;

/** FlashList has no column gap, so each cell takes an equal share of the gaps as padding. */
function getCellStyle(itemIndex: number, columnCount: number): ViewStyle {
  const columnIndex = itemIndex % columnCount;
  return {
    paddingLeft: (COLUMN_GAP * columnIndex) / columnCount,
    paddingRight: (COLUMN_GAP * (columnCount - 1 - columnIndex)) / columnCount,
    paddingBottom: SPACING.md,
  };
}

interface ItemGridProps {
  items: ClothingItem[];
  sortOrder: ItemSortOrder;
  header: ReactElement;
  onEndReached: () => void;
}

export function ItemGrid({ items, sortOrder, header, onEndReached }: ItemGridProps) {
  const { isLargeText } = useResponsiveLayout();
  const columnCount = isLargeText ? 2 : 3;
  const listRef = useRef<FlashListRef<ClothingItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [sortOrder]);

  return (
    <ScreenList
      ref={listRef}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={getCellStyle(index, columnCount)}>
          <ItemTile item={item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={NoMatchState}
      hasFloatingButton
      onEndReached={onEndReached}
    />
  );
}
