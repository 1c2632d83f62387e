import { View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { applyOpacity } from '../../../utils/colors';

const DOT_SIZE = 7;

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignSelf: 'center', gap: 6, marginBottom: SPACING.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(colors.secondaryText, 0.35),
  },
  currentDot: { width: 3 * DOT_SIZE, backgroundColor: colors.action },
}));
