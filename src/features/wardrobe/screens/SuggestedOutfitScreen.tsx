import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import type { StackScreenProps } from '../../../types/routes';
import { SuggestionView } from '../components/outfits/SuggestionView';
import { useAllItems } from '../hooks/itemQueries';

export function SuggestedOutfitScreen({ route }: StackScreenProps<'SuggestedOutfit'>) {
  const query = useAllItems();
  return (
    <Screen header={<StackHeader title="Suggested outfit" />}>
      <QueryContent query={query} skeletonHeights={[44, 398, 84]}>
        {items => (
          <SuggestionView initialItems={items} initialPinnedId={route.params?.pinnedItemId} />
        )}
      </QueryContent>
    </Screen>
  );
}
