import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { Button } from '../../../../components/Button';
import { Grid } from '../../../../components/Grid';
import { SPACING } from '../../../../constants/spacing';
import { useDatabaseMutation } from '../../../../hooks/useDatabaseMutation';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import { useOutfitStatus } from '../../hooks/outfitQueries';
import { useMarkWorn } from '../../hooks/useMarkWorn';
import { markOutfitWorn, saveOutfit } from '../../service/outfitOperations';
import type { Outfit } from '../../types';
import { MarkWornButton } from '../MarkWornButton';

interface SuggestionActionsProps {
  outfit: Outfit;
  onAnother: () => void;
}

export function SuggestionActions({ outfit, onAnother }: SuggestionActionsProps) {
  const { isLargeText, isShort } = useResponsiveLayout();
  const { isSaved, isWornToday } = useOutfitStatus(outfit.itemIds);
  const saving = useDatabaseMutation(saveOutfit, { successMessage: 'Outfit saved' });
  const markWorn = useMarkWorn(markOutfitWorn);
  const size = isShort || isLargeText ? 'small' : 'regular';
  return (
    <>
      <Grid columnCount={isLargeText ? 1 : 2} gap={SPACING.sm}>
        <Button label="Another" icon={Shuffle} variant="tinted" size={size} onPress={onAnother} />
        <Button
          label={isSaved ? 'Saved' : 'Save outfit'}
          icon={isSaved ? BookmarkCheck : Bookmark}
          variant={isSaved ? 'neutral' : 'tinted'}
          size={size}
          onPress={() => saving.runMutation(outfit)}
        />
      </Grid>
      <MarkWornButton size={size} isWornToday={isWornToday} onPress={() => markWorn(outfit)} />
    </>
  );
}
