import PinOff from 'lucide-react-native/icons/pin-off';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/states/EmptyState';
import type { RequiredItemType, Season, SuggestionFailure } from '../../types';
import { SEASON_ICONS } from '../seasonIcons';

const TYPE_NOUNS: Record<RequiredItemType, { indefinite: string; plural: string }> = {
  top: { indefinite: 'a top', plural: 'tops' },
  bottom: { indefinite: 'a bottom', plural: 'bottoms' },
  shoes: { indefinite: 'shoes', plural: 'shoes' },
};

function describeFailure(failure: SuggestionFailure, season: Season) {
  if (failure.status === 'formalityClash') {
    return {
      title: "Casual and formal don't mix",
      message: `Add something smart for ${season}, which goes with both.`,
    };
  }
  const { indefinite, plural } = TYPE_NOUNS[failure.missingType];
  return {
    title: `Add ${indefinite} to complete outfits`,
    message: `You have no ${plural} for ${season} yet.`,
  };
}

interface NoOutfitStateProps {
  failure: SuggestionFailure;
  season: Season;
  hasPins: boolean;
  onAddItem: () => void;
  onUnpin: () => void;
}

export function NoOutfitState({
  failure,
  season,
  hasPins,
  onAddItem,
  onUnpin,
}: NoOutfitStateProps) {
  return (
    <EmptyState
      {...describeFailure(failure, season)}
      icon={Shirt}
      smallIcons={Object.values(SEASON_ICONS)}
    >
      <Button label="Add item" icon={Plus} onPress={onAddItem} />
      {hasPins && <Button label="Unpin all" icon={PinOff} variant="text" onPress={onUnpin} />}
    </EmptyState>
  );
}
