import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import { getCurrentDate, getCurrentTimestamp, toLocalMonth } from '../../../utils/dates';
import type { ExpenseDetails, Schedule } from '../types';
import type { ExpenseInput } from '../utils/formSchemas';
import { createSchedule } from '../utils/recurrence';
import { insertExpenses, readExpense, updateExpense } from './expenseRepository';
import { lastUsedCategoryState } from './ledgerDeviceState';
import { insertDueExpenses } from './recurringExpenseOperations';
import { insertRecurringExpense } from './recurringExpenseRepository';
import { runTransactionWithBudgetAlerts } from './runTransactionWithBudgetAlerts';

async function createRecurringExpense(
  transaction: SqlExecutor,
  { generateId }: Services,
  details: ExpenseDetails,
  schedule: Schedule,
): Promise<string> {
  const id = generateId();
  await insertRecurringExpense(transaction, { id, ...details, ...schedule });
  return id;
}

/** A recurring expense that starts in the past also posts the occurrences since then. */
export function addExpense(
  services: Services,
  { date: chosenDate, frequency, ...details }: ExpenseInput,
) {
  const date = chosenDate ?? getCurrentDate(services.clock);
  const schedule = frequency && createSchedule(frequency, date);

  return runTransactionWithBudgetAlerts(services, async transaction => {
    const recurringExpenseId =
      schedule && (await createRecurringExpense(transaction, services, details, schedule));
    const expense = { ...details, date, recurringExpenseId };
    await insertExpenses(transaction, services, [expense]);
    await lastUsedCategoryState.writeValue(transaction, details.categoryId);

    const postedMonths = schedule ? await insertDueExpenses(transaction, services) : [];
    return { expense, changedMonths: [toLocalMonth(date), ...postedMonths] };
  });
}

/** A new `frequency` applies after today, because earlier occurrences may already be recorded. */
export function editExpense(
  services: Services,
  { id, date: chosenDate, frequency, ...details }: ExpenseInput & { id: string },
) {
  const today = getCurrentDate(services.clock);
  const date = chosenDate ?? today;
  const schedule = frequency && createSchedule(frequency, date, today);

  return runTransactionWithBudgetAlerts(services, async transaction => {
    const stored = await readExpense(transaction, id);
    const recurringExpenseId = schedule
      ? await createRecurringExpense(transaction, services, details, schedule)
      : stored.recurringExpenseId;
    const updatedAt = getCurrentTimestamp(services.clock);
    const expense = { ...stored, ...details, date, recurringExpenseId, updatedAt };
    await updateExpense(transaction, expense);
    return { expense, changedMonths: [toLocalMonth(stored.date), toLocalMonth(date)] };
  });
}
