import type { FeatureLifecycle } from '../../types/runtime';

export const workoutLifecycle: FeatureLifecycle = {};
