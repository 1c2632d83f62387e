import type { Services } from '../../../services/Services';
import { getCurrentDate } from '../../../utils/dates';
import { saveGoal } from '../../goals/service/goalRepository';
import type { Goal } from '../../goals/types';
import { applyStepGoal } from '../../steps/service/dailyTotals';

/** Applies a goal from today on. Earlier dates keep the goal that judged them. */
export function changeGoal(services: Services, change: Omit<Goal, 'effectiveFrom'>): Promise<void> {
  const goal = { ...change, effectiveFrom: getCurrentDate(services.clock) };
  return services.database.runTransaction(transaction =>
    goal.kind === 'daily_steps'
      ? applyStepGoal(transaction, services, goal)
      : saveGoal(transaction, services, goal),
  );
}
