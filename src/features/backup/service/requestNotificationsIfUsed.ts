import type { Runtime } from '../../../types/runtime';
import { getCurrentDate, toLocalMonth } from '../../../utils/dates';
import { logError } from '../../../utils/logError';
import { readBudget } from '../../ledger/service/budgetRepository';
import { readSettings } from '../../preferences/service/settingsRepository';

/**
 * A restore can supply a budget or advice prompts without the form that requests their permission.
 * Never rejects.
 */
export async function requestNotificationsIfUsed(runtime: Runtime): Promise<void> {
  const { clock, database, notifications } = runtime.services;
  try {
    const { advicePromptsEnabled } = await readSettings(database);
    const { limitCents } = await readBudget(database, toLocalMonth(getCurrentDate(clock)));
    if (!advicePromptsEnabled && limitCents === 0) return;
    await notifications.requestPermission();
    // Schedules the prompts that were waiting for the permission.
    await runtime.notifyCommit();
  } catch (error) {
    logError('requestNotificationsIfUsed', error);
  }
}
