import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../../components/ThemedText';
import { Touchable } from '../../../../components/Touchable';
import { LIGHT_COLORS } from '../../../../constants/colors';
import { RADIUS, SPACING } from '../../../../constants/spacing';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import type { ClothingItem } from '../../types';
import { ItemPhoto } from '../photos/ItemPhoto';

interface PinnableTileProps {
  item: ClothingItem;
  isPinned: boolean;
  onPress: () => void;
}

/** The badges lie on a photo, so they are opaque and keep their light colors in both themes. */
export function PinnableTile({ item, isPinned, onPress }: PinnableTileProps) {
  const { isLargeText, isNarrow } = useResponsiveLayout();
  const isCompact = isLargeText || isNarrow;
  const pinColor = isPinned ? LIGHT_COLORS.onAction : LIGHT_COLORS.secondaryText;
  return (
    <Touchable
      label={`Pin ${item.name}`}
      role="checkbox"
      aria-checked={isPinned}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <ItemPhoto photoName={item.photoPath} style={StyleSheet.absoluteFill} />
      <View style={[styles.pinBadge, isPinned && styles.activePinBadge]}>
        <Pin size={16} color={pinColor} fill={isPinned ? pinColor : 'none'} />
      </View>
      <View style={[styles.nameBadge, isCompact && styles.compactNameBadge]}>
        <ThemedText
          variant={isNarrow ? 'tabLabel' : 'caption'}
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {item.name}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    padding: SPACING.sm,
    borderRadius: RADIUS.photo,
  },
  compactTile: { padding: SPACING.xs },
  pinBadge: {
    alignSelf: 'flex-end',
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_COLORS.card,
  },
  activePinBadge: { backgroundColor: LIGHT_COLORS.action },
  nameBadge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: LIGHT_COLORS.card,
  },
  compactNameBadge: { paddingHorizontal: 6 },
  name: { color: LIGHT_COLORS.text },
});
