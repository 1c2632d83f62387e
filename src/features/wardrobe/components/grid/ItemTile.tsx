import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../../components/ThemedText';
import { Touchable } from '../../../../components/Touchable';
import { RADIUS, SPACING } from '../../../../constants/spacing';
import { useCurrentDate } from '../../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import { capitalizeText, pluralizeNoun } from '../../../../utils/text';
import type { ClothingItem } from '../../types';
import { formatWearAge } from '../../utils/itemLabels';
import { ItemPhoto } from '../photos/ItemPhoto';
import { PHOTO_ASPECT_RATIO } from '../photos/PhotoFrame';

export const ItemTile = memo(function ItemTile({ item }: { item: ClothingItem }) {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const { isNarrow } = useResponsiveLayout();
  const { id, name, photoPath, lastWornAt, wearCount } = item;
  const wearAge = lastWornAt === null ? null : formatWearAge(lastWornAt, today);
  const spokenWears = wearAge
    ? `worn ${wearCount} ${pluralizeNoun(wearCount, 'time')}, last ${wearAge}`
    : 'not worn yet';
  const countSuffix = isNarrow ? `\nWorn ${wearCount}×` : ` · ${wearCount}×`;

  return (
    <Touchable
      label={`${name}, ${spokenWears}`}
      onPress={() => navigation.navigate('ItemDetail', { itemId: id })}
      style={styles.tile}
    >
      <ItemPhoto photoName={photoPath} placeholderLabel="Replace photo" style={styles.photo} />
      <View style={styles.texts}>
        <ThemedText
          variant="secondary"
          weight="medium"
          numberOfLines={3}
          maxFontSizeMultiplier={1.6}
        >
          {name}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.6}>
          {wearAge ? capitalizeText(wearAge) + countSuffix : 'Not worn yet'}
        </ThemedText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: 6, borderTopLeftRadius: RADIUS.photo, borderTopRightRadius: RADIUS.photo },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  texts: { paddingLeft: SPACING.xxs },
});
