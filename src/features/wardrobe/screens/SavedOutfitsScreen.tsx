import Bookmark from 'lucide-react-native/icons/bookmark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '../../../components/Button';
import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import type { StackScreenProps } from '../../../types/routes';
import { SavedOutfitCard } from '../components/outfits/SavedOutfitCard';
import { SEASON_ICONS } from '../components/seasonIcons';
import { useSavedOutfits } from '../hooks/outfitQueries';
import { useMarkWorn } from '../hooks/useMarkWorn';
import { deleteSavedOutfit, markOutfitWorn } from '../service/outfitOperations';

export function SavedOutfitsScreen({ navigation }: StackScreenProps<'SavedOutfits'>) {
  const { query, loadNextPage } = useSavedOutfits();
  const markWorn = useMarkWorn(markOutfitWorn);
  const deletion = useDatabaseMutation(deleteSavedOutfit, {
    successMessage: 'Outfit deleted',
    getErrorMessage: () => "Couldn't delete the outfit. Please try again.",
  });

  async function confirmDeletion(outfitId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this outfit?',
      message: 'Its clothes stay in your wardrobe.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) deletion.runMutation(outfitId);
  }

  return (
    <Screen header={<StackHeader title="Saved outfits" />}>
      <QueryContent query={query} skeletonHeights={[188, 188, 188]}>
        {outfits =>
          outfits.length === 0 ? (
            <NoSavedOutfits onSuggest={() => navigation.navigate('SuggestedOutfit')} />
          ) : (
            <ScreenList
              data={outfits}
              keyExtractor={outfit => outfit.id}
              renderItem={({ item: outfit }) => (
                <SavedOutfitCard
                  outfit={outfit}
                  onMarkWorn={() => markWorn(outfit)}
                  onDelete={() => confirmDeletion(outfit.id)}
                />
              )}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function NoSavedOutfits({ onSuggest }: { onSuggest: () => void }) {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Bookmark}
        smallIcons={Object.values(SEASON_ICONS)}
        title="No saved outfits yet"
        message="Save a suggestion you like, and find it here next time."
      >
        <Button label="Suggest outfit" icon={Sparkles} onPress={onSuggest} />
      </EmptyState>
    </ScreenScrollView>
  );
}
