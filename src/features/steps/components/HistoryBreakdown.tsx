import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import type { LocalMonth } from '../../../types/calendar';
import { formatDate, formatRelativeDate } from '../../../utils/dateFormats';
import { formatNumber } from '../../../utils/numberFormats';
import { useSettings } from '../../preferences/hooks/useSettings';
import type { StepDay } from '../types';
import { formatDistanceKm } from '../utils/stepFormats';
import { summarizeByMonth } from '../utils/summarizeStepDays';

/** Lists the days that have steps, latest first. */
export function DailyBreakdown({ days }: { days: readonly StepDay[] }) {
  const { region } = useServices();
  const { strideCm } = useSettings();
  const today = useCurrentDate();
  const listedDays = days.filter(day => day.steps > 0).reverse();
  if (listedDays.length === 0) return null;

  return (
    <>
      <SectionTitle title="Day by day" />
      <ListGroup>
        {listedDays.map(({ date, steps, goalSteps, isGoalMet }) => (
          <ListRow
            key={date}
            title={formatRelativeDate(date, today)}
            subtitle={isGoalMet ? 'Goal met' : `${Math.floor((100 * steps) / goalSteps)}% of goal`}
            value={formatNumber(steps, region)}
            valueColor={isGoalMet ? 'success' : 'text'}
            valueCaption={`${formatDistanceKm(steps, strideCm, region)} km`}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface MonthlyBreakdownProps {
  days: readonly StepDay[];
  onSelectMonth: (month: LocalMonth) => void;
}

/** Lists the months that have steps, latest first. */
export function MonthlyBreakdown({ days, onSelectMonth }: MonthlyBreakdownProps) {
  const { region } = useServices();
  const summaries = summarizeByMonth(days.filter(day => day.steps > 0)).reverse();
  if (summaries.length === 0) return null;

  return (
    <>
      <SectionTitle title="Month by month" />
      <ListGroup>
        {summaries.map(({ month, totalSteps, averageSteps }) => (
          <ListRow
            key={month}
            title={formatDate(month, 'MMMM')}
            subtitle={`${formatNumber(averageSteps, region)} a day`}
            value={formatNumber(totalSteps, region)}
            valueCaption="in total"
            hasChevron
            onPress={() => onSelectMonth(month)}
          />
        ))}
      </ListGroup>
    </>
  );
}
