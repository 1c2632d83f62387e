import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { ChipRow } from '../../../../components/ChipRow';
import { SPACING } from '../../../../constants/spacing';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import { updateItemFilter } from '../../store/itemFilterStore';
import { ITEM_TYPES, SEASON_TAGS, type ItemFilter } from '../../types';
import { FilterChip } from './FilterChip';

export function FilterBar({ filter }: { filter: ItemFilter }) {
  const navigation = useNavigation();
  const { isNarrow } = useResponsiveLayout();
  // The two longest filter values leave no room for the icon.
  const isCompact = isNarrow || (filter.season !== null && filter.type !== null);
  return (
    <View style={styles.bar}>
      <ChipRow>
        <FilterChip
          label="Season"
          values={SEASON_TAGS}
          value={filter.season}
          onChange={season => updateItemFilter({ season })}
        />
        <FilterChip
          label="Type"
          values={ITEM_TYPES}
          value={filter.type}
          onChange={type => updateItemFilter({ type })}
        />
        <Button
          label="Saved outfits"
          icon={isCompact ? undefined : Bookmark}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('SavedOutfits')}
          style={styles.savedOutfitsButton}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.sm },
  savedOutfitsButton: { marginLeft: 'auto', gap: SPACING.xs, paddingHorizontal: 0 },
});
