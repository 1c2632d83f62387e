import type { FeatureLifecycle, Runtime } from '../../types/runtime';
import { memoizeByInstance } from '../../utils/memoizeByInstance';
import { getWorkoutRecorder } from '../workout/service/workoutRecorder';
import { stopHealthUpdates, updateHealthData } from './service/derivedData';

/** Starting a workout changes the advice, but is no mutation. Subscribes once per `runtime`. */
const subscribeToWorkoutStarts = memoizeByInstance((runtime: Runtime) =>
  getWorkoutRecorder(runtime.services).subscribe((state, previousState) => {
    if (state.session && !previousState.session) void runtime.notifyCommit();
  }),
);

export const healthLifecycle: FeatureLifecycle = {
  async startFeature(runtime) {
    subscribeToWorkoutStarts(runtime);
  },
  async refreshData(runtime) {
    if (await updateHealthData(runtime.services)) await runtime.notifyCommit();
  },
  async updateDerivedData({ services }) {
    await updateHealthData(services);
  },
  stopFeature: ({ services }) => stopHealthUpdates(services),
};
