import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { LocalMonth } from '../../../types/calendar';
import { getCurrentDate, toLocalMonth } from '../../../utils/dates';
import type { ExpenseDetails, ExpenseDraft } from '../types';
import {
  changeSchedule,
  createSchedule,
  listDueDates,
  type ScheduleChanges,
} from '../utils/recurrence';
import { insertExpenses } from './expenseRepository';
import {
  deleteRecurringExpense,
  findRecurringExpense,
  listRecurringExpenses,
  updateRecurringExpense,
} from './recurringExpenseRepository';
import { runTransactionWithBudgetAlerts } from './runTransactionWithBudgetAlerts';

/**
 * Inserts an expense for each due date up to today, and returns their months. `nextDueDate`
 * advances in the same transaction, so no date posts twice, even if its expense is deleted.
 */
export async function insertDueExpenses(
  transaction: SqlExecutor,
  services: Services,
): Promise<LocalMonth[]> {
  const today = getCurrentDate(services.clock);
  const drafts: ExpenseDraft[] = [];

  for (const recurringExpense of await listRecurringExpenses(transaction)) {
    if (recurringExpense.nextDueDate > today) continue;
    const { id, amountCents, categoryId, note, frequency, anchorDate } = recurringExpense;
    for (const date of listDueDates(recurringExpense, today)) {
      drafts.push({ amountCents, categoryId, note, date, recurringExpenseId: id });
    }
    const nextSchedule = createSchedule(frequency, anchorDate, today);
    await updateRecurringExpense(transaction, { ...recurringExpense, ...nextSchedule });
  }

  await insertExpenses(transaction, services, drafts);
  return drafts.map(draft => toLocalMonth(draft.date));
}

/** Resolves with `true` if any expense was due. */
export async function postDueExpenses(services: Services): Promise<boolean> {
  const { changedMonths } = await runTransactionWithBudgetAlerts(services, async transaction => ({
    changedMonths: await insertDueExpenses(transaction, services),
  }));
  return changedMonths.length > 0;
}

/** Changes the occurrences that have not been posted. */
export async function editRecurringExpense(
  services: Services,
  changes: ExpenseDetails & ScheduleChanges & { id: string },
): Promise<void> {
  await runTransactionWithBudgetAlerts(services, async transaction => {
    const stored = await findRecurringExpense(transaction, changes.id);
    if (!stored) throw new Error(`No recurring expense has id ${changes.id}`);

    await updateRecurringExpense(transaction, { ...changes, ...changeSchedule(stored, changes) });
    return { changedMonths: await insertDueExpenses(transaction, services) };
  });
}

export function stopRecurringExpense({ database }: Services, id: string): Promise<void> {
  return database.runTransaction(transaction => deleteRecurringExpense(transaction, id));
}
