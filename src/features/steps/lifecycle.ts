import type { FeatureLifecycle } from '../../types/runtime';

export const stepsLifecycle: FeatureLifecycle = {};
