import { insertRows } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import { getCurrentTimestamp } from '../../../utils/dates';
import type { Goal } from '../types';

type GoalRow = Omit<Goal, 'isActive'> & { active: number };

/** Lists every goal that the user has set, oldest first within each kind. */
export async function listGoalHistory(executor: SqlExecutor): Promise<Goal[]> {
  const rows = await executor.queryRows<GoalRow>(
    'SELECT kind, target, active, effectiveFrom FROM goals ORDER BY kind, effectiveFrom',
  );
  return rows.map(({ active, ...goal }) => ({ ...goal, isActive: active === 1 }));
}

/** Replaces the goals of the same kind from `effectiveFrom` on. It recalculates no points. */
export async function saveGoal(
  transaction: SqlExecutor,
  { clock, generateId }: Services,
  { kind, target, isActive, effectiveFrom }: Goal,
): Promise<void> {
  await transaction.executeStatement('DELETE FROM goals WHERE kind = ? AND effectiveFrom >= ?', [
    kind,
    effectiveFrom,
  ]);
  await insertRows(transaction, 'goals', [
    {
      id: generateId(),
      kind,
      target,
      active: Number(isActive),
      effectiveFrom,
      createdAt: getCurrentTimestamp(clock),
    },
  ]);
}
