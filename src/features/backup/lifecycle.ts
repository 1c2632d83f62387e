import type { FeatureLifecycle } from '../../types/runtime';

export const backupLifecycle: FeatureLifecycle = {};
