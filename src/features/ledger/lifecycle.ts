import type { FeatureLifecycle } from '../../types/runtime';

export const ledgerLifecycle: FeatureLifecycle = {};
