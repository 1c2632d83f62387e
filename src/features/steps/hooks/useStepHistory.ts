import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listSickDates } from '../../readings/service/readingRepository';
import { findFirstActiveDate } from '../service/dailyStepsRepository';
import { listStepDays } from '../service/stepDays';
import type { HistoryPeriod } from '../utils/historyPeriods';
import { listStreakLengths } from '../utils/streaks';

/** The data includes its own period, because it stays on screen while the next one loads. */
export function useStepHistory(period: HistoryPeriod) {
  const today = useCurrentDate();
  return useDatabaseQuery(
    ['stepHistory', period, today],
    async database => {
      const days = await listStepDays(database, period);
      const sickDates = await listSickDates(database, period);
      return {
        period,
        days,
        longestStreakDayCount: Math.max(...listStreakLengths(days, sickDates, today)),
        firstDate: await findFirstActiveDate(database),
      };
    },
    { keepsPreviousData: true },
  );
}
