export type WorkoutRoutes = {
  LiveWorkout: undefined;
};
