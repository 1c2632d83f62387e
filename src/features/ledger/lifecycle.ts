import type { FeatureLifecycle } from '../../types/runtime';
import { createInitialCategories } from './service/categoryOperations';

export const ledgerLifecycle: FeatureLifecycle = {
  startFeature: ({ services }) => createInitialCategories(services),
};
