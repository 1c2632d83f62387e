import type { Services } from '../../../services/Services';
import type { LocalMonth } from '../../../types/calendar';
import { getCurrentDate, toLocalMonth } from '../../../utils/dates';
import { logError } from '../../../utils/logError';
import type { ScopedBudget } from '../types';
import {
  deleteBudgetsFrom,
  deleteMonthBudget,
  readBudgetAlert,
  upsertBudget,
  upsertBudgetAlert,
} from './budgetRepository';
import { runTransactionWithBudgetAlerts } from './runTransactionWithBudgetAlerts';

/** A `default` budget replaces the own budget of `month`, and leaves earlier months unchanged. */
export async function saveBudget(
  services: Services,
  { month, ...budget }: ScopedBudget & { month: LocalMonth },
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
    // If month ended while the form was open, a default also applies to the new month.
    return { changedMonths: [month, toLocalMonth(getCurrentDate(services.clock))] };
  });
}

/** Removes the own budget of `month`, which then falls back to the default. */
export async function removeMonthBudget(services: Services, month: LocalMonth): Promise<void> {
  await runTransactionWithBudgetAlerts(services, async transaction => {
    await deleteMonthBudget(transaction, month);
    return { changedMonths: [month] };
  });
}

export function dismissBudgetAlert({ database }: Services, month: LocalMonth): Promise<void> {
  return database.runTransaction(async transaction => {
    const alert = await readBudgetAlert(transaction, month);
    await upsertBudgetAlert(transaction, month, { ...alert, dismissed: 1 });
  });
}
