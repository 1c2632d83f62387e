import { FittedText } from '../../../components/FittedText';
import { Grid } from '../../../components/Grid';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import type { LocalMonth } from '../../../types/calendar';
import { formatDate, formatMonth } from '../../../utils/dateFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { SpendingTrend } from '../service/readSpendingTrend';

/** A longer total would be too small to read in a quarter of the sheet's width. */
const MAX_SHORT_TOTAL_LENGTH = 10;

interface MonthGridProps {
  trend: SpendingTrend;
  selectedMonth: LocalMonth;
  onPress: (month: LocalMonth) => void;
}

export function MonthGrid({ trend, selectedMonth, onPress }: MonthGridProps) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const { isLargeText, isNarrow } = useResponsiveLayout();
  const hasLongTotal = trend.monthlyTotals.some(
    ({ totalCents }) => formatMoney(totalCents).length > MAX_SHORT_TOTAL_LENGTH,
  );

  return (
    <Grid columnCount={isLargeText || isNarrow || hasLongTotal ? 3 : 4} gap={SPACING.sm}>
      {trend.monthlyTotals.map(({ month, totalCents }) => (
        <Touchable
          key={month}
          label={`Open ${formatMonth(month)}, ${formatMoney(totalCents)}`}
          onPress={() => onPress(month)}
          style={[styles.tile, month === selectedMonth && styles.selectedTile]}
        >
          <ThemedText
            variant="secondary"
            weight="semibold"
            color={month === selectedMonth ? 'action' : 'text'}
            align="center"
          >
            {formatDate(month, 'MMM')}
          </ThemedText>
          <FittedText
            text={totalCents > 0 ? formatMoney(totalCents) : '—'}
            variant="caption"
            color="secondaryText"
            align="center"
          />
        </Touchable>
      ))}
    </Grid>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selectedTile: { borderColor: colors.action, backgroundColor: colors.actionTint },
}));
