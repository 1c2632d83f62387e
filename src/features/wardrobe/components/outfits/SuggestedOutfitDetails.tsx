import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { announceAlert } from '../../../../components/announceAlert';
import { Notice } from '../../../../components/Notice';
import { SPACING } from '../../../../constants/spacing';
import { useItemsByIds } from '../../hooks/itemQueries';
import type { SuggestedOutfit, SuggestionRequest } from '../../types';
import { Collage } from './Collage';
import { ExplanationCard } from './ExplanationCard';
import { PinnableTile } from './PinnableTile';

const RESTART_MESSAGE = "You've seen them all. Starting over.";

interface SuggestedOutfitDetailsProps {
  outfit: SuggestedOutfit;
  request: SuggestionRequest;
  pinnedItemIds: readonly string[];
  onTogglePin: (itemId: string) => void;
}

export function SuggestedOutfitDetails({
  outfit,
  request,
  pinnedItemIds,
  onTogglePin,
}: SuggestedOutfitDetailsProps) {
  // Unlike `outfit.items`, these include the wears recorded since the request.
  const { data: storedItems } = useItemsByIds(outfit.items.map(item => item.id));
  const items = outfit.items.map(item => storedItems?.find(({ id }) => id === item.id) ?? item);

  // A screen reader's focus stays on "Another" while the outfit changes.
  useEffect(() => {
    const itemNames = outfit.items.map(item => item.name).join(', ');
    announceAlert(outfit.hasRestarted ? `${RESTART_MESSAGE} ${itemNames}` : itemNames);
  }, [outfit]);

  return (
    <>
      {outfit.hasRestarted && <Notice tone="action" icon={RotateCcw} title={RESTART_MESSAGE} />}
      <Collage
        gap={SPACING.sm}
        tiles={items.map(item => (
          <PinnableTile
            key={item.id}
            item={item}
            isPinned={pinnedItemIds.includes(item.id)}
            onPress={() => onTogglePin(item.id)}
          />
        ))}
      />
      <ExplanationCard items={items} request={request} />
    </>
  );
}
