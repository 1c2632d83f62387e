import { showToast } from '../../../components/toast/showToast';
import { useServices } from '../../../hooks/useServices';
import { logError } from '../../../utils/logError';
import { createImportPlan, DEFAULT_IMPORT_OPTIONS } from '../service/createImportPlan';
import { setImportPlan, useImportStore } from '../store/importStore';
import type { CsvFormat, ImportOptions } from '../types';

/** Provides the current plan, and recalculates it when the user changes an option. */
export function useImportPlan() {
  const services = useServices();
  const { plan, pendingOptions } = useImportStore();
  const options = pendingOptions ?? plan?.options ?? DEFAULT_IMPORT_OPTIONS;

  async function changeOptions(changes: Partial<ImportOptions>) {
    if (!plan) return;
    const nextOptions = { ...options, ...changes };
    useImportStore.setState({ pendingOptions: nextOptions });
    const nextPlan = await createImportPlan(services, plan.file, nextOptions).catch(error => {
      logError('createImportPlan', error);
      showToast({ type: 'error', message: "Couldn't update the preview. Please try again." });
      return plan;
    });
    // A later change, another file or leaving the screen makes nextPlan stale.
    if (useImportStore.getState().pendingOptions === nextOptions) setImportPlan(nextPlan);
  }

  function overrideFormat<Field extends keyof CsvFormat>(field: Field, value: CsvFormat[Field]) {
    return changeOptions({ formatOverrides: { ...options.formatOverrides, [field]: value } });
  }

  return { plan, options, isUpdating: pendingOptions !== null, changeOptions, overrideFormat };
}
