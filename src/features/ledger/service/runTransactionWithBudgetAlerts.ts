import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { LocalMonth } from '../../../types/calendar';
import { formatDate } from '../../../utils/dateFormats';
import { getCurrentDate, getMonthRange, toLocalMonth } from '../../../utils/dates';
import { logError } from '../../../utils/logError';
import type { AlertLevel } from '../types';
import { calculateAlertLevel, isHigherAlertLevel } from '../utils/budgetAlertRules';
import { readBudget, readBudgetAlert, upsertBudgetAlert } from './budgetRepository';
import { readTotalCents } from './spendingRepository';

/** Stores the alert level of each of `months`, and returns the levels that rose. */
async function updateAlertLevels(transaction: SqlExecutor, months: readonly LocalMonth[]) {
  const raisedLevels = new Map<LocalMonth, AlertLevel>();
  for (const month of new Set(months)) {
    const totalCents = await readTotalCents(transaction, getMonthRange(month));
    const level = calculateAlertLevel(totalCents, await readBudget(transaction, month));
    const alert = await readBudgetAlert(transaction, month);

    if (isHigherAlertLevel(level, alert.alertedLevel)) {
      await upsertBudgetAlert(transaction, month, { alertedLevel: level, dismissed: 0 });
      raisedLevels.set(month, level);
    } else if (level !== alert.alertedLevel) {
      await upsertBudgetAlert(transaction, month, { ...alert, alertedLevel: level });
    }
  }
  return raisedLevels;
}

/** Never rejects, because the write that raised `level` is already committed. */
async function postNotification({ notifications }: Services, month: LocalMonth, level: AlertLevel) {
  const monthName = formatDate(month, 'MMMM');
  const content =
    level === 'over'
      ? { title: 'Over budget', body: `You're over ${monthName}'s budget.` }
      : { title: 'Budget warning', body: `You're close to ${monthName}'s budget.` };
  try {
    await notifications.displayNotification({ id: `budget-${month}`, topic: 'budget', ...content });
  } catch (error) {
    logError('displayNotification', error);
  }
}

/**
 * Replaces `database.runTransaction` for every write to expenses or budgets. It re-evaluates the
 * alerts of the `changedMonths` that `operation` returns (duplicates are allowed) in the same
 * transaction, and posts the current month's notification after the commit.
 */
export async function runTransactionWithBudgetAlerts<
  Result extends { changedMonths: readonly LocalMonth[] },
>(services: Services, operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
  const commit = await services.database.runTransaction(async transaction => {
    const result = await operation(transaction);
    return { result, raisedLevels: await updateAlertLevels(transaction, result.changedMonths) };
  });

  const currentMonth = toLocalMonth(getCurrentDate(services.clock));
  const raisedLevel = commit.raisedLevels.get(currentMonth);
  if (raisedLevel) await postNotification(services, currentMonth, raisedLevel);
  return commit.result;
}
