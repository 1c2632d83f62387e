import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { FittedText } from '../../../components/FittedText';
import { LiveRegion } from '../../../components/LiveRegion';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import type { DateRange } from '../../../types/calendar';
import { formatDate } from '../../../utils/dateFormats';
import { formatExpenseCount } from '../../ledger/utils/spendingFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useImportPlan } from '../hooks/useImportPlan';
import type { ImportPlan } from '../types';

/** Always shows the year, so that a wrong date format is visible. */
function formatPeriod({ startDate, endDate }: DateRange): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map(date => formatDate(date, 'd\u00A0MMM\u00A0yyyy')).join(' – ');
}

export function ImportSummaryCard({ plan }: { plan: ImportPlan }) {
  const { colors } = useTheme();
  const { region } = useServices();
  const { isUpdating } = useImportPlan();
  const formatMoney = useMoneyFormatter();
  const totalText = formatMoney(plan.totalCents);
  const countText = `${formatExpenseCount(plan.expenses.length, region)} to import`;
  return (
    <Card variant="feature" accessible style={styles.lines}>
      <View style={styles.file}>
        {isUpdating ? (
          <ActivityIndicator aria-label="Updating" color={colors.onFeatureCard} />
        ) : (
          <FileSpreadsheet size={20} color={colors.onFeatureCardSecondary} />
        )}
        <ThemedText
          variant="secondary"
          color="onFeatureCardSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fileName}
        >
          {plan.file.name}
        </ThemedText>
      </View>
      <LiveRegion spokenText={`${totalText}. ${countText}`} style={styles.lines}>
        <FittedText text={totalText} color="onFeatureCard" />
        <ThemedText variant="headline" color="onFeatureCard">
          {countText}
        </ThemedText>
      </LiveRegion>
      {plan.dateRange && (
        <ThemedText variant="secondary" color="onFeatureCardSecondary">
          {formatPeriod(plan.dateRange)}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.xxs },
  file: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  fileName: { flex: 1 },
});
