import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { FloatingAddButton } from '../../../components/FloatingAddButton';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { TabHeader } from '../../../components/screen/TabHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { useServices } from '../../../hooks/useServices';
import type { Region } from '../../../services/Region';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import { AddItemFlow } from '../components/form/AddItemFlow';
import { FilterBar } from '../components/grid/FilterBar';
import { ItemGrid } from '../components/grid/ItemGrid';
import { SortButton } from '../components/grid/SortButton';
import { SuggestOutfitCard } from '../components/grid/SuggestOutfitCard';
import { SEASON_ICONS } from '../components/seasonIcons';
import { useFilteredItems, useWardrobeOverview } from '../hooks/itemQueries';
import { useCurrentSeason } from '../hooks/useCurrentSeason';
import { useItemFilterStore } from '../store/itemFilterStore';
import type { ItemSortOrder } from '../types';
import { NEW_ITEM_ATTRIBUTES } from '../utils/itemSchema';

const SKELETON_HEIGHTS = [120, 36, 170, 170];

function formatOverline(itemCount: number, sortOrder: ItemSortOrder, region: Region): string {
  if (itemCount === 0) return 'Your clothes';
  const countText = `${formatNumber(itemCount, region)} ${pluralizeNoun(itemCount, 'item')}`;
  return sortOrder === 'leastWorn' ? `${countText} · Least worn` : countText;
}

export function WardrobeScreen() {
  const { region } = useServices();
  const season = useCurrentSeason();
  const filter = useItemFilterStore();
  const overviewQuery = useWardrobeOverview(season);
  const { query: itemsQuery, loadNextPage } = useFilteredItems(filter);
  const [isAdding, setIsAdding] = useState(false);
  const itemCount = overviewQuery.data?.itemCount ?? 0;

  const header = (
    <TabHeader
      title="Wardrobe"
      overline={formatOverline(itemCount, filter.sortOrder, region)}
      actions={itemCount > 0 && <SortButton sortOrder={filter.sortOrder} />}
    />
  );

  return (
    <Screen header={header}>
      <QueryContent query={overviewQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {({ previewItems }) =>
          itemCount === 0 ? (
            <EmptyWardrobe onAddItem={() => setIsAdding(true)} />
          ) : (
            <QueryContent query={itemsQuery} skeletonHeights={SKELETON_HEIGHTS}>
              {items => (
                <ItemGrid
                  items={items}
                  sortOrder={filter.sortOrder}
                  header={
                    <>
                      <SuggestOutfitCard season={season} previewItems={previewItems} />
                      <FilterBar filter={filter} />
                    </>
                  }
                  onEndReached={loadNextPage}
                />
              )}
            </QueryContent>
          )
        }
      </QueryContent>
      {itemCount > 0 && <FloatingAddButton label="Add item" onPress={() => setIsAdding(true)} />}
      {isAdding && (
        <AddItemFlow
          initialAttributes={{
            type: filter.type ?? NEW_ITEM_ATTRIBUTES.type,
            seasons: filter.season ? [filter.season] : NEW_ITEM_ATTRIBUTES.seasons,
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

function EmptyWardrobe({ onAddItem }: { onAddItem: () => void }) {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Shirt}
        smallIcons={Object.values(SEASON_ICONS)}
        title="Add clothes to get suggestions"
        message="A top, a bottom and a pair of shoes make your first outfit."
      >
        <Button label="Add item" icon={Plus} onPress={onAddItem} />
      </EmptyState>
    </ScreenScrollView>
  );
}
