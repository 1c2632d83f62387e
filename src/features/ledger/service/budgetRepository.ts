import { queryOptionalRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { LocalMonth } from '../../../types/calendar';
import type { BudgetAlert, ScopedBudget } from '../types';

const NO_BUDGET: ScopedBudget = { scope: 'default', limitCents: 0, alertPercent: 80 };
const NO_ALERT: BudgetAlert = { alertedLevel: 'none', dismissed: 0 };

/** Returns the own budget of `month`, or else the default that was in force in `month`. */
export async function readBudget(executor: SqlExecutor, month: LocalMonth): Promise<ScopedBudget> {
  const budget = await queryOptionalRow<ScopedBudget>(
    executor,
    `SELECT scope, limitCents, alertPercent FROM budgets
     WHERE (scope = 'month' AND month = ?) OR (scope = 'default' AND month <= ?)
     ORDER BY scope = 'month' DESC, month DESC
     LIMIT 1`,
    [month, month],
  );
  return budget ?? NO_BUDGET;
}

export function upsertBudget(
  executor: SqlExecutor,
  month: LocalMonth,
  { scope, limitCents, alertPercent }: ScopedBudget,
): Promise<void> {
  return executor.executeStatement(
    'INSERT OR REPLACE INTO budgets (scope, month, limitCents, alertPercent) VALUES (?, ?, ?, ?)',
    [scope, month, limitCents, alertPercent],
  );
}

export function deleteBudgetsFrom(executor: SqlExecutor, startMonth: LocalMonth): Promise<void> {
  return executor.executeStatement('DELETE FROM budgets WHERE month >= ?', [startMonth]);
}

export function deleteMonthBudget(executor: SqlExecutor, month: LocalMonth): Promise<void> {
  return executor.executeStatement("DELETE FROM budgets WHERE scope = 'month' AND month = ?", [
    month,
  ]);
}

export async function readBudgetAlert(
  executor: SqlExecutor,
  month: LocalMonth,
): Promise<BudgetAlert> {
  const alert = await queryOptionalRow<BudgetAlert>(
    executor,
    'SELECT alertedLevel, dismissed FROM budgetAlerts WHERE month = ?',
    [month],
  );
  return alert ?? NO_ALERT;
}

export function upsertBudgetAlert(
  executor: SqlExecutor,
  month: LocalMonth,
  { alertedLevel, dismissed }: BudgetAlert,
): Promise<void> {
  return executor.executeStatement(
    'INSERT OR REPLACE INTO budgetAlerts (month, alertedLevel, dismissed) VALUES (?, ?, ?)',
    [month, alertedLevel, dismissed],
  );
}
