import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { Grid } from '../../../components/Grid';
import { MetricTile } from '../../../components/MetricTile';
import { Notice } from '../../../components/Notice';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../utils/dateFormats';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import type { StepDay } from '../types';
import type { HistoryUnit } from '../utils/historyPeriods';
import { summarizeStepDays } from '../utils/summarizeStepDays';

interface HistoryMetricsProps {
  unit: HistoryUnit;
  days: readonly StepDay[];
  longestStreakDayCount: number;
}

export function HistoryMetrics({ unit, days, longestStreakDayCount }: HistoryMetricsProps) {
  const { region } = useServices();
  const { isLargeText } = useResponsiveLayout();
  const { averageSteps, bestDay, goalDayCount } = summarizeStepDays(days);
  if (!bestDay)
    return <Notice tone="neutral" icon={Footprints} title={`No steps recorded in this ${unit}`} />;

  return (
    <Grid columnCount={isLargeText ? 1 : 2}>
      <MetricTile
        label="Daily average"
        value={formatNumber(averageSteps, region)}
        unit={pluralizeNoun(averageSteps, 'step')}
        icon={Footprints}
        iconColor={ACCENT_COLORS.blue}
      />
      <MetricTile
        label="Best day"
        value={formatNumber(bestDay.steps, region)}
        unit={formatDate(bestDay.date, unit === 'week' ? 'EEE' : 'd MMM')}
        icon={Trophy}
        iconColor={ACCENT_COLORS.amber}
      />
      <MetricTile
        label="Goal met"
        value={String(goalDayCount)}
        unit={pluralizeNoun(goalDayCount, 'day')}
        icon={Target}
        iconColor={ACCENT_COLORS.green}
      />
      <MetricTile
        label="Longest streak"
        value={String(longestStreakDayCount)}
        unit={pluralizeNoun(longestStreakDayCount, 'day')}
        icon={Flame}
        iconColor={ACCENT_COLORS.orange}
      />
    </Grid>
  );
}
