import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../utils/dateFormats';
import { formatNumber } from '../../../utils/numberFormats';
import { formatDayCount } from '../../../utils/text';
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
  const { averageSteps, bestDay, goalDayCount } = summarizeStepDays(days);
  if (!bestDay) {
    return <Notice tone="neutral" icon={Footprints} title={`No steps recorded in this ${unit}`} />;
  }

  return (
    <ListGroup>
      <ListRow
        title="Daily average"
        value={formatNumber(averageSteps, region)}
        leading={<IconCircle icon={Footprints} color={ACCENT_COLORS.blue} />}
      />
      <ListRow
        title="Best day"
        subtitle={formatDate(bestDay.date, 'EEE d MMM')}
        value={formatNumber(bestDay.steps, region)}
        leading={<IconCircle icon={Trophy} color={ACCENT_COLORS.amber} />}
      />
      <ListRow
        title="Goal met"
        value={formatDayCount(goalDayCount)}
        leading={<IconCircle icon={Target} color={ACCENT_COLORS.green} />}
      />
      <ListRow
        title="Longest streak"
        value={formatDayCount(longestStreakDayCount)}
        leading={<IconCircle icon={Flame} color={ACCENT_COLORS.orange} />}
      />
    </ListGroup>
  );
}
