import type { FeatureLifecycle } from '../../types/runtime';
import { stopHealthUpdates, updateHealthData } from './service/derivedData';

export const healthLifecycle: FeatureLifecycle = {
  async refreshData(runtime) {
    if (await updateHealthData(runtime.services)) await runtime.notifyCommit();
  },
  async updateDerivedData({ services }) {
    await updateHealthData(services);
  },
  stopFeature: ({ services }) => stopHealthUpdates(services),
};
