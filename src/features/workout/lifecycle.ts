import type { FeatureLifecycle } from '../../types/runtime';
import { getWorkoutRecorder } from './service/workoutRecorder';

export const workoutLifecycle: FeatureLifecycle = {
  startFeature: ({ services }) => getWorkoutRecorder(services).restoreWorkout(),
  refreshData: ({ services }) => getWorkoutRecorder(services).refreshSensorStatus(),
  stopFeature: ({ services }) => getWorkoutRecorder(services).unloadWorkout(),
};
