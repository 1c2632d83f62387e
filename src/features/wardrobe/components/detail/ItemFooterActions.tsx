import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { useCurrentDate } from '../../../../hooks/useCurrentDate';
import { useCurrentSeason } from '../../hooks/useCurrentSeason';
import { useMarkWorn } from '../../hooks/useMarkWorn';
import { markItemWorn } from '../../service/outfitOperations';
import type { ClothingItem } from '../../types';
import { findSuggestibleSeason } from '../../utils/seasons';
import { MarkWornButton } from '../MarkWornButton';

export function ItemFooterActions({ item }: { item: ClothingItem }) {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const currentSeason = useCurrentSeason();
  const markWorn = useMarkWorn(markItemWorn);
  return (
    <ButtonRow>
      <MarkWornButton
        variant="tinted"
        isWornToday={item.lastWornAt === today}
        onPress={() => markWorn(item.id)}
      />
      {findSuggestibleSeason(item, currentSeason) !== undefined && (
        <Button
          label="Style it"
          accessibleName="Style it: start an outfit from this item"
          icon={Sparkles}
          onPress={() => navigation.navigate('SuggestedOutfit', { pinnedItemId: item.id })}
        />
      )}
    </ButtonRow>
  );
}
