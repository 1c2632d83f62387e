import { createUiStore } from '../../../utils/uiStores';
import type { ImportOptions, ImportPlan } from '../types';

interface ImportState {
  plan: ImportPlan | null;
  /** The options for which a new plan is being calculated. */
  pendingOptions: ImportOptions | null;
}

/** Shares the plan between the preview and the screens that it opens. */
export const useImportStore = createUiStore<ImportState>(() => ({
  plan: null,
  pendingOptions: null,
}));

export function setImportPlan(plan: ImportPlan | null): void {
  useImportStore.setState({ plan, pendingOptions: null });
}
