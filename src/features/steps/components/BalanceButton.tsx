import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CloverMark } from '../../../components/CloverMark';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { formatNumber } from '../../../utils/numberFormats';

export function BalanceButton({ balance }: { balance: number }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const balanceText = formatNumber(balance, useServices().region);
  return (
    <Touchable
      label={`Blessings: ${balanceText}`}
      onPress={() => navigation.navigate('Blessings')}
      style={styles.touchTarget}
    >
      <View style={styles.pill}>
        <CloverMark size={18} color={colors.gold} />
        <ThemedText weight="semibold" color="gold" isTabular maxFontSizeMultiplier={1.1}>
          {balanceText}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchTarget: { height: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS.pill },
  pill: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.goldTint,
  },
}));
