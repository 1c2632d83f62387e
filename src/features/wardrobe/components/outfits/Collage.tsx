import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../../../constants/spacing';
import { createStylesHook } from '../../../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';

interface CollageProps {
  /** Two to four tiles that fill their parents, in the order of `sortOutfitItems`. */
  tiles: ReactNode[];
  gap: number;
}

/** Each arrangement has the aspect ratio that keeps its tiles close to the shape of a photo. */
export function Collage({ tiles, gap }: CollageProps) {
  const styles = useStyles();
  const { isShort } = useResponsiveLayout();
  const [first, second, third, fourth] = tiles;

  if (tiles.length === 2) {
    return (
      <View style={[styles.twoTiles, isShort && styles.shortCollage]}>
        <View style={styles.rear}>{first}</View>
        <View style={styles.front}>{second}</View>
      </View>
    );
  }
  if (tiles.length === 3) {
    return (
      <View style={[styles.threeTiles, { gap }]}>
        <View style={styles.large}>{first}</View>
        <View style={[styles.small, { gap }]}>
          <View style={styles.large}>{second}</View>
          <View style={styles.small}>{third}</View>
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.fourTiles, isShort && styles.shortCollage, { gap }]}>
      <View style={[styles.large, { gap }]}>
        <View style={styles.large}>{first}</View>
        <View style={styles.small}>{fourth}</View>
      </View>
      <View style={[styles.large, { gap }]}>
        <View style={styles.medium}>{second}</View>
        <View style={styles.large}>{third}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  twoTiles: { aspectRatio: 0.95 },
  rear: { width: '70%', height: '84%' },
  front: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '43%',
    height: '43%',
    borderRadius: RADIUS.photo,
    boxShadow: `-2px -2px 12px ${colors.shadow}`,
  },
  threeTiles: { flexDirection: 'row', aspectRatio: 1.15 },
  fourTiles: { flexDirection: 'row', aspectRatio: 0.9 },
  // Leaves the start of what follows in view.
  shortCollage: { aspectRatio: 1.05 },
  large: { flex: 8 },
  medium: { flex: 6.5 },
  small: { flex: 5 },
}));
