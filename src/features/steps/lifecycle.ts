import type { FeatureLifecycle } from '../../types/runtime';
import { getHealthSync } from './service/healthSync';
import { getLiveStepCounter } from './service/liveStepCounter';

export const stepsLifecycle = {
  async startFeature(runtime) {
    getHealthSync(runtime).enableSyncs();
    getLiveStepCounter(runtime).enableCounting();
  },
  async refreshData(runtime) {
    await getHealthSync(runtime).syncSteps();
    await getLiveStepCounter(runtime).refreshCounter();
  },
  updateDerivedData: runtime => getLiveStepCounter(runtime).refreshCounter(),
  async stopFeature(runtime) {
    getHealthSync(runtime).disableSyncs();
    getLiveStepCounter(runtime).disableCounting();
  },
} satisfies FeatureLifecycle;
