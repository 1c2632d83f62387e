import type { FeatureLifecycle } from '../../types/runtime';

export const wardrobeLifecycle: FeatureLifecycle = {};
