import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { ThemedText } from '../../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../../constants/spacing';
import { useCurrentDate } from '../../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import { capitalizeText } from '../../../../utils/text';
import type { SavedOutfit } from '../../types';
import { formatWearAge } from '../../utils/itemLabels';
import { MarkWornButton } from '../MarkWornButton';
import { ItemPhoto } from '../photos/ItemPhoto';
import { PhotoFrame } from '../photos/PhotoFrame';
import { PhotoPlaceholder } from '../photos/PhotoPlaceholder';
import { Collage } from './Collage';

function SavedOutfitCollage({ outfit: { itemIds, items } }: { outfit: SavedOutfit }) {
  const photoTiles = items.map(item => (
    <ItemPhoto key={item.id} photoName={item.photoPath} style={styles.tile} />
  ));
  const removedTiles = Array.from({ length: itemIds.length - items.length }, (_, index) => (
    <PhotoFrame key={index} style={styles.tile}>
      <PhotoPlaceholder icon={CircleSlash} label="Removed" />
    </PhotoFrame>
  ));
  return <Collage tiles={[...photoTiles, ...removedTiles]} gap={SPACING.xs} />;
}

interface SavedOutfitCardProps {
  outfit: SavedOutfit;
  onMarkWorn: () => void;
  onDelete: () => void;
}

export function SavedOutfitCard({ outfit, onMarkWorn, onDelete }: SavedOutfitCardProps) {
  const today = useCurrentDate();
  const { fontScale, isNarrow } = useResponsiveLayout();
  const isStacked = isNarrow || fontScale > 1;
  const { items, season, wornOn } = outfit;

  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <View style={!isStacked && styles.collageColumn}>
        <SavedOutfitCollage outfit={outfit} />
      </View>
      <View style={[styles.details, !isStacked && styles.growing]}>
        <ThemedText role="heading" variant="headline">
          {capitalizeText(season)} outfit
        </ThemedText>
        <ThemedText variant="secondary">
          {items.map(item => item.name).join(', ') || 'All of its items were removed'}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {wornOn ? `Last worn ${formatWearAge(wornOn, today)}` : 'Not worn yet'}
        </ThemedText>
        <View style={styles.actions}>
          <View style={styles.growing}>
            {items.length > 0 && (
              <MarkWornButton
                variant="tinted"
                size="small"
                isWornToday={wornOn === today}
                onPress={onMarkWorn}
              />
            )}
          </View>
          <IconButton
            label="Delete outfit"
            icon={Trash}
            variant="plain"
            color="secondaryText"
            onPress={onDelete}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row' },
  collageColumn: { width: '44%', justifyContent: 'center' },
  tile: { flex: 1, borderRadius: RADIUS.input },
  details: { gap: SPACING.xxs },
  growing: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 'auto',
    marginRight: -SPACING.sm,
    paddingTop: SPACING.sm,
  },
});
