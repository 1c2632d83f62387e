import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import type { LocalMonth } from '../../../types/calendar';
import { removeMonthBudget, saveBudget } from '../service/budgetOperations';
import type { BudgetScope, ScopedBudget } from '../types';
import { formatBudgetPeriod } from '../utils/spendingFormats';

/** Returns a function that asks, then removes `budget`, which is in force in `month`, for a scope. */
export function useRemoveBudget(month: LocalMonth, budget: ScopedBudget, onRemoved: () => void) {
  const options = { successMessage: 'Budget removed', onSuccess: onRemoved };
  const ownBudgetMutation = useDatabaseMutation(removeMonthBudget, options);
  const zeroLimitMutation = useDatabaseMutation(saveBudget, options);

  return async function confirmRemoval(scope: BudgetScope): Promise<void> {
    const removesOwnBudget = scope === 'month' && budget.scope === 'month';
    const periodText = formatBudgetPeriod(month, scope);
    const isConfirmed = await requestConfirmation({
      title: 'Remove budget?',
      message: removesOwnBudget
        ? `Your every-month limit, if you have one, will apply ${periodText}.`
        : `There will be no limit or alerts ${periodText}.`,
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;

    if (removesOwnBudget) ownBudgetMutation.runMutation(month);
    else zeroLimitMutation.runMutation({ ...budget, month, scope, limitCents: 0 });
  };
}
