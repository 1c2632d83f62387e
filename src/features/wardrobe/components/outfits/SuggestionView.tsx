import { useState } from 'react';
import { SegmentedControl } from '../../../../components/forms/SegmentedControl';
import { KeyboardFooter } from '../../../../components/screen/KeyboardFooter';
import { ScreenScrollView } from '../../../../components/screen/ScreenScrollView';
import { BottomClearanceContext } from '../../../../hooks/useBottomClearance';
import { useOutfitSuggestion } from '../../hooks/useOutfitSuggestion';
import {
  SEASONS,
  type ClothingItem,
  type ItemAttributes,
  type Season,
  type SuggestionFailure,
} from '../../types';
import { createOptions } from '../../utils/itemLabels';
import { AddItemFlow } from '../form/AddItemFlow';
import { NoOutfitState } from './NoOutfitState';
import { SuggestedOutfitDetails } from './SuggestedOutfitDetails';
import { SuggestionActions } from './SuggestionActions';

/** Returns the attributes of an item that would help to resolve `failure`. */
function getNeededAttributes(failure: SuggestionFailure, season: Season): Partial<ItemAttributes> {
  return failure.status === 'missingType'
    ? { seasons: [season], type: failure.missingType }
    : { seasons: [season], formality: 'smart' };
}

interface SuggestionViewProps {
  initialItems: readonly ClothingItem[];
  initialPinnedId?: string;
}

export function SuggestionView({ initialItems, initialPinnedId }: SuggestionViewProps) {
  const { request, suggestion, pinnedItemIds, suggestForSeason, suggestWithoutPins, togglePin } =
    useOutfitSuggestion(initialItems, initialPinnedId);
  const [newItemAttributes, setNewItemAttributes] = useState<Partial<ItemAttributes> | null>(null);
  const { season } = request;

  return (
    <BottomClearanceContext value={0}>
      <ScreenScrollView>
        <SegmentedControl
          label="Season"
          options={createOptions(SEASONS)}
          value={season}
          onChange={nextSeason => {
            if (nextSeason !== season) suggestForSeason(nextSeason);
          }}
        />
        {suggestion.status === 'found' ? (
          <SuggestedOutfitDetails
            outfit={suggestion}
            request={request}
            pinnedItemIds={pinnedItemIds}
            onTogglePin={togglePin}
          />
        ) : (
          <NoOutfitState
            failure={suggestion}
            season={season}
            hasPins={pinnedItemIds.length > 0}
            onAddItem={() => setNewItemAttributes(getNeededAttributes(suggestion, season))}
            onUnpin={suggestWithoutPins}
          />
        )}
      </ScreenScrollView>
      <KeyboardFooter>
        {suggestion.status === 'found' && (
          <SuggestionActions
            outfit={{ season, itemIds: suggestion.items.map(item => item.id) }}
            onAnother={() => suggestForSeason(season)}
          />
        )}
      </KeyboardFooter>
      {newItemAttributes && (
        <AddItemFlow
          initialAttributes={newItemAttributes}
          onClose={() => {
            setNewItemAttributes(null);
            suggestForSeason(season);
          }}
        />
      )}
    </BottomClearanceContext>
  );
}
