import type { FeatureLifecycle } from '../../types/runtime';
import { createInitialCategories } from './service/categoryOperations';
import { postDueExpenses } from './service/recurringExpenseOperations';

export const ledgerLifecycle: FeatureLifecycle = {
  startFeature: ({ services }) => createInitialCategories(services),

  async refreshData(runtime) {
    if (await postDueExpenses(runtime.services)) await runtime.notifyCommit();
  },
};
