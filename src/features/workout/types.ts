export interface WorkoutTotals {
  workoutCount: number;
  activeSeconds: number;
}
