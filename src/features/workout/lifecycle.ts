import type { FeatureLifecycle } from '../../types/runtime';
import { getWorkoutRecorder } from './service/workoutRecorder';

export const workoutLifecycle: FeatureLifecycle = {
  startFeature: ({ services }) => getWorkoutRecorder(services).restoreWorkout(),
  stopFeature: ({ services }) => getWorkoutRecorder(services).unloadWorkout(),
};
