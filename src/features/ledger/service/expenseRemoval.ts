import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import { toLocalMonth } from '../../../utils/dates';
import type { BudgetAlert, Category, Expense } from '../types';
import { isHigherAlertLevel } from '../utils/budgetAlertRules';
import { findCategoryByName } from '../utils/categoryRules';
import { readBudgetAlert, upsertBudgetAlert } from './budgetRepository';
import { insertCategory, listCategories, readCategory } from './categoryRepository';
import { deleteExpenses, readExpense, reinsertExpense } from './expenseRepository';
import { hasRemovedExpenseState } from './ledgerDeviceState';
import { findRecurringExpense } from './recurringExpenseRepository';
import { runTransactionWithBudgetAlerts } from './runTransactionWithBudgetAlerts';

/** The state before a removal, which `restoreExpense` needs. */
interface RemovalSnapshot {
  expense: Expense;
  category: Category;
  alert: BudgetAlert;
}

export function removeExpense(services: Services, id: string): Promise<RemovalSnapshot> {
  return runTransactionWithBudgetAlerts(services, async transaction => {
    const expense = await readExpense(transaction, id);
    const month = toLocalMonth(expense.date);
    const category = await readCategory(transaction, expense.categoryId);
    const alert = await readBudgetAlert(transaction, month);
    await deleteExpenses(transaction, [id]);
    await hasRemovedExpenseState.writeValue(transaction, true);
    return { expense, category, alert, changedMonths: [month] };
  });
}

/** Returns the id to use for `category`. If it was deleted, it is inserted again as archived. */
async function restoreCategory(transaction: SqlExecutor, category: Category): Promise<string> {
  const categories = await listCategories(transaction);
  const existingCategory =
    categories.find(({ id }) => id === category.id) ??
    findCategoryByName(categories, category.name);
  if (existingCategory) return existingCategory.id;

  await insertCategory(transaction, { ...category, archived: 1 });
  return category.id;
}

export async function restoreExpense(
  services: Services,
  { expense, category, alert }: RemovalSnapshot,
): Promise<void> {
  const month = toLocalMonth(expense.date);
  await runTransactionWithBudgetAlerts(services, async transaction => {
    const categoryId = await restoreCategory(transaction, category);
    const recurringExpense = await findRecurringExpense(transaction, expense.recurringExpenseId);
    const recurringExpenseId = recurringExpense?.id ?? null;
    await reinsertExpense(transaction, { ...expense, categoryId, recurringExpenseId });
    // With the earlier level restored, the re-evaluation finds no rise and raises no second alert.
    const currentAlert = await readBudgetAlert(transaction, month);
    if (isHigherAlertLevel(alert.alertedLevel, currentAlert.alertedLevel)) {
      await upsertBudgetAlert(transaction, month, alert);
    }
    return { changedMonths: [month] };
  });
}
