export type WorkoutRoutes = {
  LiveWorkout: undefined;
  WorkoutHistory: undefined;
  WorkoutDetail: { workoutId: string };
  WorkoutSplits: { splitSeconds: number[] };
};
