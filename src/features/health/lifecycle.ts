import type { FeatureLifecycle } from '../../types/runtime';

export const healthLifecycle: FeatureLifecycle = {};
