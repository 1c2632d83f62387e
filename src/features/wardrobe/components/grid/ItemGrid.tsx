import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList } from '../../../../components/screen/ScreenList';
import { SPACING } from '../../../../constants/spacing';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import type { ClothingItem, ItemSortOrder } from '../../types';
import { ItemTile } from './ItemTile';
import { NoMatchState } from './NoMatchState';

/** The last row is padded with `undefined`. */
type GridRow = (ClothingItem | undefined)[];

/** FlashList's `numColumns` lets rows overlap when one of two equally tall cells shrinks. */
function splitIntoRows(items: readonly ClothingItem[], columnCount: number): GridRow[] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => items[rowIndex * columnCount + index]),
  );
}

function renderRow({ item: row }: { item: GridRow }) {
  return (
    <View style={styles.row}>
      {row.map((item, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {item && <ItemTile item={item} />}
        </View>
      ))}
    </View>
  );
}

interface ItemGridProps {
  items: ClothingItem[];
  sortOrder: ItemSortOrder;
  header: ReactElement;
  onEndReached: () => void;
}

export function ItemGrid({ items, sortOrder, header, onEndReached }: ItemGridProps) {
  const columnCount = useResponsiveLayout().isLargeText ? 2 : 3;
  const rows = useMemo(() => splitIntoRows(items, columnCount), [items, columnCount]);
  const listRef = useRef<FlashListRef<GridRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [sortOrder]);

  return (
    <ScreenList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={NoMatchState}
      hasFloatingButton
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 9, paddingBottom: SPACING.md },
  cell: { flex: 1 },
});
