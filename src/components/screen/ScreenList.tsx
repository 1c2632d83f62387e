import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useContentPadding } from './useContentPadding';

export interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle'> {
  hasFloatingButton?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A screen's virtualized list, with the standard margins. */
export function ScreenList<Item>({
  hasFloatingButton = false,
  ...listProps
}: ScreenListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // The default anchors the first visible row, which would hide a row that is saved above it.
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      {...listProps}
      contentContainerStyle={useContentPadding(hasFloatingButton)}
    />
  );
}
