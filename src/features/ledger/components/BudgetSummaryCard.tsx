import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FittedText } from '../../../components/FittedText';
import { StatusPill } from '../../../components/StatusPill';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { getBudgetStatus, type BudgetStatus } from '../utils/budgetProgress';
import { BudgetProgress } from './BudgetProgress';

const STATUS_PILLS: Record<BudgetStatus, ComponentProps<typeof StatusPill>> = {
  over: { label: 'Over budget', tone: 'danger' },
  nearLimit: { label: 'Near limit', tone: 'warning' },
  abovePace: { label: 'Spending fast', tone: 'neutral' },
  onTrack: { label: 'On track', tone: 'success', icon: Check },
  withinBudget: { label: 'In budget', tone: 'success', icon: Check },
};

/** The decimal mark and two digits. */
const FRACTION_LENGTH = 3;

interface BudgetSummaryCardProps {
  overview: LedgerOverview;
  onSetBudget: () => void;
}

export function BudgetSummaryCard({ overview, onSetBudget }: BudgetSummaryCardProps) {
  const formatMoney = useMoneyFormatter();
  const today = useCurrentDate();
  const { isLargeText } = useResponsiveLayout();
  const { limitCents } = overview.budget;
  const hasLimit = limitCents > 0;
  const totalText = formatMoney(overview.totalCents);

  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.inlineHeader]}>
        <View style={isLargeText ? styles.stackedTotal : styles.inlineTotal}>
          <FittedText
            text={totalText.slice(0, -FRACTION_LENGTH)}
            secondarySuffix={totalText.slice(-FRACTION_LENGTH)}
            fontSize={38}
          />
          <ThemedText variant="secondary" color="secondaryText">
            {hasLimit ? `spent of ${formatMoney(limitCents)}` : 'No budget yet'}
          </ThemedText>
        </View>
        <View style={styles.status}>
          {hasLimit ? (
            <StatusPill {...STATUS_PILLS[getBudgetStatus(overview, today)]} />
          ) : (
            <Button label="Set a budget" variant="tinted" size="small" onPress={onSetBudget} />
          )}
        </View>
      </View>
      {hasLimit && <BudgetProgress overview={overview} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: SPACING.md },
  header: { alignItems: 'flex-start' },
  inlineHeader: { flexDirection: 'row', gap: SPACING.sm },
  inlineTotal: { flex: 1 },
  stackedTotal: { alignSelf: 'stretch' },
  status: { marginTop: SPACING.sm },
});
