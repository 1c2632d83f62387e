import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { usePagedDatabaseQuery } from '../../../hooks/usePagedDatabaseQuery';
import type { LocalMonth } from '../../../types/calendar';
import { getMonthRange, getWeekRange } from '../../../utils/dates';
import {
  listWorkouts,
  readWorkout,
  readWorkoutMaximums,
  readWorkoutTotals,
} from '../service/workoutRepository';
import type { Workout } from '../types';
import { listPersonalBests } from '../utils/personalBests';

const RECENT_WORKOUT_COUNT = 5;

export function useWorkoutOverview() {
  const weekRange = getWeekRange(useCurrentDate());
  return useDatabaseQuery(['workoutOverview', weekRange], async database => ({
    weekTotals: await readWorkoutTotals(database, weekRange),
    recentWorkouts: await listWorkouts(database, { limit: RECENT_WORKOUT_COUNT, offset: 0 }),
  }));
}

export function useWorkoutHistory() {
  return usePagedDatabaseQuery(['workoutHistory'], listWorkouts);
}

export function useMonthlyWorkoutTotals(month: LocalMonth) {
  return useDatabaseQuery(['monthlyWorkoutTotals', month], database =>
    readWorkoutTotals(database, getMonthRange(month)),
  );
}

export function useWorkout(workoutId: string) {
  return useDatabaseQuery(['workout', workoutId], database => readWorkout(database, workoutId));
}

export function usePersonalBests(workout: Workout): string[] {
  const { id, mode } = workout;
  const { data: maximums } = useDatabaseQuery(['workoutMaximums', id, mode], database =>
    readWorkoutMaximums(database, { id, mode }),
  );
  return maximums ? listPersonalBests(workout, maximums) : [];
}
