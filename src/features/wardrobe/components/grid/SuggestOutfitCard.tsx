import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ThemedText } from '../../../../components/ThemedText';
import { DARK_COLORS } from '../../../../constants/colors';
import { RADIUS, SPACING } from '../../../../constants/spacing';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import type { ClothingItem, Season } from '../../types';
import { ItemPhoto } from '../photos/ItemPhoto';

/** The center photo, then the left and the right one behind it. */
const PREVIEW_STYLES: ViewStyle[] = [
  { zIndex: 1, boxShadow: `0 2px 10px ${DARK_COLORS.shadow}` },
  { transform: [{ translateX: -38 }, { rotate: '-9deg' }, { scale: 0.88 }] },
  { transform: [{ translateX: 38 }, { rotate: '9deg' }, { scale: 0.88 }] },
];

interface SuggestOutfitCardProps {
  season: Season;
  previewItems: readonly ClothingItem[];
}

export function SuggestOutfitCard({ season, previewItems }: SuggestOutfitCardProps) {
  const navigation = useNavigation();
  const { fontScale, isLargeText, isNarrow } = useResponsiveLayout();
  const isCompact = isNarrow || fontScale > 1;
  const shownItems = isCompact ? previewItems.slice(0, 1) : previewItems;

  return (
    <Card variant="feature" style={styles.card}>
      <View style={styles.texts}>
        <ThemedText variant="headline" color="onFeatureCard">
          Dress for {season}
        </ThemedText>
        <ThemedText variant="secondary" color="onFeatureCardSecondary">
          From what you wear least
        </ThemedText>
        <Button
          label="Suggest outfit"
          icon={Sparkles}
          variant="inverse"
          size="small"
          onPress={() => navigation.navigate('SuggestedOutfit')}
          style={styles.button}
        />
      </View>
      {!isLargeText && (
        <View aria-hidden style={[styles.previews, isCompact && styles.singlePreview]}>
          {shownItems.map((item, index) => (
            <ItemPhoto
              key={item.id}
              photoName={item.photoPath}
              style={[styles.preview, PREVIEW_STYLES[index]]}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: 14 },
  texts: { flex: 1 },
  button: { alignSelf: 'flex-start', marginTop: SPACING.sm },
  previews: { width: 138, alignItems: 'center', justifyContent: 'center' },
  singlePreview: { width: 68 },
  preview: { position: 'absolute', width: 68, height: 88, borderRadius: RADIUS.input },
});
