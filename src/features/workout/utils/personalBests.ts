import type { Workout, WorkoutMaximums } from '../types';
import { MODE_NOUNS } from './workoutModes';

/** A shorter dash would set a speed that no real workout beats. `workoutsBySpeed` has this bound. */
export const MIN_SPEED_RECORD_DISTANCE_M = 1000;

/** A first workout has no `maximum`, and therefore sets no personal best. */
function exceedsMaximum(value: number, maximum: number | null): boolean {
  return maximum !== null && value > maximum;
}

/** Names the personal bests of `workout`, given the `maximums` of the others in its mode. */
export function listPersonalBests(workout: Workout, maximums: WorkoutMaximums): string[] {
  const { mode, activeSeconds } = workout;
  const noun = MODE_NOUNS[mode];
  // Aerobic exercise covers distance only incidentally.
  const distanceM = mode === 'aerobic' ? 0 : (workout.distanceM ?? 0);

  const labels: string[] = [];
  if (exceedsMaximum(distanceM, maximums.distanceM)) {
    labels.push(`Longest ${noun} yet`);
  } else if (exceedsMaximum(activeSeconds, maximums.activeSeconds)) {
    labels.push('Longest time yet');
  }
  if (
    distanceM >= MIN_SPEED_RECORD_DISTANCE_M &&
    exceedsMaximum(distanceM / activeSeconds, maximums.speedMps)
  ) {
    labels.push(`Fastest ${noun} yet`);
  }
  return labels;
}
