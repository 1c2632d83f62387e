import type { FeatureLifecycle } from '../../types/runtime';
import { getHealthSync } from './service/healthSync';

export const stepsLifecycle: FeatureLifecycle = {
  startFeature: async runtime => getHealthSync(runtime).enableSyncs(),
  refreshData: runtime => getHealthSync(runtime).syncSteps(),
  stopFeature: async runtime => getHealthSync(runtime).disableSyncs(),
};
