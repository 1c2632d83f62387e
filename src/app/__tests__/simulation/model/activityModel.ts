import { sumNumbers } from '../../../../utils/sumNumbers';

interface ModelWorkout {
  note: string;
  date: string;
  activeSeconds: number;
  /** The pedometer's counts, so empty for a typed workout. */
  stepsByDate: Record<string, number>;
}

export interface ActivityModel {
  stepsByDate: Record<string, number>;
  /** In the order in which they were saved. */
  stepGoals: { startDate: string; target: number }[];
  workouts: ModelWorkout[];
}

export function raiseSteps({ stepsByDate }: ActivityModel, date: string, steps: number): void {
  if (steps > (stepsByDate[date] ?? 0) && steps <= 200_000) stepsByDate[date] = steps;
}

export function addWorkout(activity: ActivityModel, workout: ModelWorkout): void {
  activity.workouts.push(workout);
  for (const date of Object.keys(workout.stepsByDate)) {
    raiseSteps(
      activity,
      date,
      sumNumbers(activity.workouts.map(({ stepsByDate }) => stepsByDate[date] ?? 0)),
    );
  }
}

function calculatePointsByDate({ stepsByDate, stepGoals, workouts }: ActivityModel) {
  const pointsByDate: Record<string, number> = {};
  function addPoints(date: string, points: number): void {
    if (points > 0) pointsByDate[date] = (pointsByDate[date] ?? 0) + points;
  }

  for (const [date, steps] of Object.entries(stepsByDate)) {
    const goalSteps = stepGoals.findLast(goal => goal.startDate <= date)?.target ?? 10_000;
    addPoints(date, Math.min(20, Math.floor(steps / 1_000)));
    if (steps >= goalSteps) addPoints(date, 5);
  }
  for (const { date, activeSeconds } of workouts) {
    if (activeSeconds >= 600) addPoints(date, 2);
  }
  return pointsByDate;
}

export function summarizeActivity(activity: ActivityModel) {
  const pointsByDate = calculatePointsByDate(activity);
  return {
    stepsByDate: activity.stepsByDate,
    pointsByDate,
    pointBalance: sumNumbers(Object.values(pointsByDate)),
    workoutCount: activity.workouts.length,
    activeSeconds: sumNumbers(activity.workouts.map(workout => workout.activeSeconds)),
  };
}
