import type { Services } from '../../../services/Services';
import type { LocalMonth } from '../../../types/calendar';
import { logError } from '../../../utils/logError';
import type { Budget, BudgetScope } from '../types';
import {
  deleteBudgetsFrom,
  readBudgetAlert,
  upsertBudget,
  upsertBudgetAlert,
} from './budgetRepository';
import { runTransactionWithBudgetAlerts } from './runTransactionWithBudgetAlerts';

/** A `default` budget replaces the own budget of `month`, and leaves earlier months unchanged. */
export async function saveBudget(
  services: Services,
  { month, ...budget }: Budget & { month: LocalMonth; scope: BudgetScope },
): Promise<void> {
  // The request precedes the write, because the new limit can raise an alert at once.
  if (budget.limitCents > 0) {
    await services.notifications
      .requestPermission()
      .catch((error: unknown) => logError('requestPermission', error));
  }
  await runTransactionWithBudgetAlerts(services, async transaction => {
    if (budget.scope === 'default') await deleteBudgetsFrom(transaction, month);
    await upsertBudget(transaction, month, budget);
    return { changedMonths: [month] };
  });
}

export function dismissBudgetAlert({ database }: Services, month: LocalMonth): Promise<void> {
  return database.runTransaction(async transaction => {
    const alert = await readBudgetAlert(transaction, month);
    await upsertBudgetAlert(transaction, month, { ...alert, dismissed: 1 });
  });
}
