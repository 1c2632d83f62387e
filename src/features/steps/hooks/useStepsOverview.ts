import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getTrailingRange } from '../../../utils/dates';
import { readBlessingBalance } from '../service/dailyStepsRepository';
import { listStepDays, readCurrentStreak, readStepDay } from '../service/stepDays';

export function useStepsOverview() {
  const today = useCurrentDate();
  return useDatabaseQuery(
    ['stepsOverview', today],
    async database => ({
      currentDay: await readStepDay(database, today),
      recentDays: await listStepDays(database, getTrailingRange(today, 7)),
      streakDayCount: await readCurrentStreak(database, today),
      balance: await readBlessingBalance(database),
    }),
    // A skeleton at midnight would unmount an open reading form.
    { keepsPreviousData: true },
  );
}
