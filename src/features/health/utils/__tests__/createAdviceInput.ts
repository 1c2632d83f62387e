import { getTrailingRange, listDates } from '../../../../utils/dates';
import type { AdviceInput } from '../../types';

interface InputOptions extends Partial<Pick<AdviceInput, 'latestWorkoutDate' | 'recentReadings'>> {
  /** From 14 to 20 January. A missing entry is a day without data. */
  finishedSteps?: number[];
  todaySteps?: number;
}

/** Creates the input of 21 January 2027 with a goal of 10,000 steps. By default no rule holds. */
export function createAdviceInput({
  finishedSteps = [],
  todaySteps = 0,
  latestWorkoutDate = '2027-01-20',
  recentReadings = [],
}: InputOptions = {}): AdviceInput {
  const today = '2027-01-21';
  const stepDays = listDates(getTrailingRange(today, 8)).map((date, index) => {
    const steps = date === today ? todaySteps : (finishedSteps[index] ?? 0);
    return { date, steps, goalSteps: 10_000, isGoalMet: steps >= 10_000, points: 0 };
  });
  return { today, stepDays, latestWorkoutDate, recentReadings };
}
