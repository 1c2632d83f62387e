import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { LocalDate } from '../../../types/calendar';
import { getMonthRange, toLocalMonth } from '../../../utils/dates';
import { listSickDates } from '../../readings/service/readingRepository';
import { findFirstActiveDate, readBlessingBalance } from '../service/dailyStepsRepository';
import { listStepDays, readStepDay } from '../service/stepDays';
import { listWorkoutActivities } from '../service/workoutActivityRepository';

/** Reads the balance, the month that contains `selectedDate`, and the details of that date. */
export function useBlessingsMonth(selectedDate: LocalDate) {
  const selectedRange = { startDate: selectedDate, endDate: selectedDate };
  return useDatabaseQuery(
    ['blessingsMonth', selectedDate],
    async database => ({
      balance: await readBlessingBalance(database),
      firstDate: await findFirstActiveDate(database),
      days: await listStepDays(database, getMonthRange(toLocalMonth(selectedDate))),
      selectedDay: await readStepDay(database, selectedDate),
      workouts: await listWorkoutActivities(database, selectedRange),
      isSickDay: (await listSickDates(database, selectedRange)).length > 0,
    }),
    { keepsPreviousData: true },
  );
}
