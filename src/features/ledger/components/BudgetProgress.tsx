import { View } from 'react-native';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { ThemedText } from '../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useTheme } from '../../../hooks/useTheme';
import { formatDayCount } from '../../../utils/text';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { calculateAlertLevel } from '../utils/budgetAlertRules';
import { calculateBudgetPace } from '../utils/budgetProgress';

function LabeledAmount({ amountCents, label }: { amountCents: number; label: string }) {
  const formatMoney = useMoneyFormatter();
  return (
    <ThemedText variant="secondary" color="secondaryText">
      <ThemedText variant="secondary" weight="semibold" color={amountCents < 0 ? 'danger' : 'text'}>
        {formatMoney(amountCents)}
      </ThemedText>
      {` ${label}`}
    </ThemedText>
  );
}

function formatAllowanceLabel(remainingDayCount: number): string {
  return remainingDayCount === 1 ? 'for today' : `a day for ${formatDayCount(remainingDayCount)}`;
}

/** The budget bar with its marker for today, and what is left. The budget must have a limit. */
export function BudgetProgress({ overview }: { overview: LedgerOverview }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const pace = calculateBudgetPace(overview, useCurrentDate());

  const { budget, totalCents, upcomingCents } = overview;
  const alertLevel = calculateAlertLevel(totalCents, budget);
  const barColors = {
    none: undefined,
    warn: pace ? colors.warningFill : undefined,
    over: colors.danger,
  };
  const isOver = alertLevel === 'over';

  return (
    <>
      <View style={styles.bar}>
        <ProgressBar
          label="Share of the limit spent"
          fraction={totalCents / budget.limitCents}
          color={barColors[alertLevel]}
        />
        {pace && !isOver && (
          <View style={[styles.todayMarker, { left: `${pace.elapsedFraction * 100}%` }]} />
        )}
      </View>
      <View style={styles.figures}>
        <LabeledAmount amountCents={budget.limitCents - totalCents} label="remaining" />
        {pace && isOver && (
          <ThemedText variant="secondary" color="secondaryText">
            {formatDayCount(pace.remainingDayCount)} to go
          </ThemedText>
        )}
        {pace && !isOver && (
          <LabeledAmount
            amountCents={pace.dailyAllowanceCents}
            label={formatAllowanceLabel(pace.remainingDayCount)}
          />
        )}
        {upcomingCents > 0 && (
          <View style={styles.upcomingRow}>
            <LabeledAmount amountCents={upcomingCents} label="set aside for recurring costs" />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { justifyContent: 'center' },
  todayMarker: {
    position: 'absolute',
    width: 2,
    height: 16,
    marginLeft: -1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
  upcomingRow: { width: '100%' },
}));
