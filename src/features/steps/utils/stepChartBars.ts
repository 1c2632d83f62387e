import type { ChartBar } from '../../../components/charts/ChartBar';
import type { Region } from '../../../services/Region';
import type { LocalDate } from '../../../types/calendar';
import { formatDate } from '../../../utils/dateFormats';
import { toLocalMonth } from '../../../utils/dates';
import { formatCompactNumber } from '../../../utils/numberFormats';
import type { StepDay } from '../types';
import { formatDayResult, formatStepCount } from './stepFormats';
import { summarizeByMonth } from './summarizeStepDays';

const WEEK_DAY_COUNT = 7;
const LABEL_PRECISION_STEPS = 100;

/** Rounds down, so that 9,986 steps do not read as a goal of 10,000 met. */
function formatStepLabel(steps: number, region: Region): string {
  if (steps === 0) return '–';
  const roundedSteps = steps < 1_000 ? steps : steps - (steps % LABEL_PRECISION_STEPS);
  return formatCompactNumber(roundedSteps, region);
}

function getWeekLabels({ date, steps }: StepDay, today: LocalDate, region: Region) {
  return {
    axisLabel: date === today ? 'Today' : formatDate(date, 'EEE'),
    valueLabel: date > today ? undefined : formatStepLabel(steps, region),
  };
}

function getMonthLabels({ date }: StepDay, index: number) {
  const isLabeled = index % WEEK_DAY_COUNT === 0;
  return { axisLabel: isLabeled ? formatDate(date, 'd') : undefined };
}

export function createDailyBars(
  days: readonly StepDay[],
  today: LocalDate,
  region: Region,
): ChartBar[] {
  return days.map((day, index) => {
    const dateLabel = day.date === today ? 'Today' : formatDate(day.date, 'EEE d MMM');
    return {
      key: day.date,
      value: day.steps,
      description: `${dateLabel}: ${formatDayResult(day, region)}`,
      isCurrent: day.date === today,
      isGoalMet: day.isGoalMet,
      isFuture: day.date > today,
      ...(days.length <= WEEK_DAY_COUNT
        ? getWeekLabels(day, today, region)
        : getMonthLabels(day, index)),
    };
  });
}

/** Plots daily averages, so that a short or unfinished month compares fairly with the others. */
export function createMonthlyBars(
  days: readonly StepDay[],
  goalSteps: number,
  today: LocalDate,
  region: Region,
): ChartBar[] {
  const currentMonth = toLocalMonth(today);
  return summarizeByMonth(days).map(({ month, averageSteps }) => ({
    key: month,
    value: averageSteps,
    description: `${formatDate(month, 'MMMM')}: ${formatStepCount(averageSteps, region)} a day`,
    axisLabel: formatDate(month, 'MMMMM'),
    isCurrent: month === currentMonth,
    isGoalMet: averageSteps >= goalSteps,
    isFuture: month > currentMonth,
  }));
}
