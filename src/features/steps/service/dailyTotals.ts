import type { SqlExecutor } from '../../../services/Database';
import type { DailyStepTotal } from '../../../services/HealthStore';
import type { Services } from '../../../services/Services';
import type { DateRange, LocalDate } from '../../../types/calendar';
import { getCurrentTimestamp } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import { listGoalHistory, saveGoal } from '../../goals/service/goalRepository';
import { findGoalOnDate } from '../../goals/utils/goalRules';
import { calculateAwards } from '../utils/blessingPoints';
import { selectStepCount } from '../utils/selectStepCount';
import { listBlessingEntries, replaceBlessingEntry } from './blessingLedgerRepository';
import { readDailyStepsByDate, saveDailySteps } from './dailyStepsRepository';
import { listWorkoutActivities, listWorkoutStepTotals } from './workoutActivityRepository';

const MAX_DATE: LocalDate = '9999-12-31';
const EMPTY_ROW = { steps: 0, source: 'workout', pointsAwarded: 0 } as const;

function groupByDate<Row extends { date: LocalDate }>(rows: readonly Row[]): Map<LocalDate, Row[]> {
  const rowsByDate = new Map<LocalDate, Row[]>();
  for (const row of rows) rowsByDate.set(row.date, [...(rowsByDate.get(row.date) ?? []), row]);
  return rowsByDate;
}

function mapStepsByDate(totals: readonly DailyStepTotal[]): Map<LocalDate, number> {
  return new Map(totals.map(total => [total.date, total.steps]));
}

/** Writes only the rows that differ, and resolves with whether there were any. */
async function recalculateRange(
  transaction: SqlExecutor,
  services: Services,
  range: DateRange,
  healthTotals: readonly DailyStepTotal[] = [],
): Promise<boolean> {
  const goalHistory = await listGoalHistory(transaction);
  const rowsByDate = await readDailyStepsByDate(transaction, range);
  const entriesByDate = groupByDate(await listBlessingEntries(transaction, range));
  const workoutsByDate = groupByDate(await listWorkoutActivities(transaction, range));
  const workoutStepsByDate = mapStepsByDate(await listWorkoutStepTotals(transaction, range));
  const healthStepsByDate = mapStepsByDate(healthTotals);
  const dates = [
    ...rowsByDate.keys(),
    ...workoutsByDate.keys(),
    ...workoutStepsByDate.keys(),
    ...healthStepsByDate.keys(),
  ];
  const updatedAt = getCurrentTimestamp(services.clock);
  let hasChanges = false;

  for (const date of new Set(dates)) {
    const storedRow = rowsByDate.get(date) ?? EMPTY_ROW;
    const workouts = workoutsByDate.get(date) ?? [];
    const { steps, source } = selectStepCount(storedRow, [
      { source: 'health', steps: healthStepsByDate.get(date) ?? 0 },
      { source: 'workout', steps: workoutStepsByDate.get(date) ?? 0 },
    ]);
    const goalSteps = findGoalOnDate(goalHistory, 'daily_steps', date).target;
    const awards = calculateAwards({ steps, goalSteps, workouts });
    const pointsAwarded = sumNumbers(awards.map(award => award.points));

    if (steps !== storedRow.steps || pointsAwarded !== storedRow.pointsAwarded) {
      await saveDailySteps(transaction, { date, steps, source, pointsAwarded, updatedAt });
      hasChanges = true;
    }
    for (const { reason, points } of awards) {
      const storedEntry = entriesByDate.get(date)?.find(entry => entry.reason === reason);
      if (points === (storedEntry?.points ?? 0)) continue;
      await replaceBlessingEntry(transaction, services, { date, reason, points });
      hasChanges = true;
    }
  }
  return hasChanges;
}

/** Raises the steps of `date` to its saved workouts' sum, and recomputes its points. Idempotent. */
export async function recalculateDailyTotals(
  transaction: SqlExecutor,
  services: Services,
  date: LocalDate,
): Promise<void> {
  await recalculateRange(transaction, services, { startDate: date, endDate: date });
}

/** Raises each date's steps to its total and recomputes points. Resolves with `true` on a change. */
export async function applyStepTotals(
  transaction: SqlExecutor,
  services: Services,
  totals: readonly DailyStepTotal[],
): Promise<boolean> {
  const dates = totals.map(total => total.date).sort();
  const startDate = dates.at(0);
  const endDate = dates.at(-1);
  if (!startDate || !endDate) return false;
  return recalculateRange(transaction, services, { startDate, endDate }, totals);
}

/** Saves the daily goal, and recomputes the points of stored dates from `effectiveFrom` on. */
export async function applyStepGoal(
  transaction: SqlExecutor,
  services: Services,
  { target, effectiveFrom }: { target: number; effectiveFrom: LocalDate },
): Promise<void> {
  await saveGoal(transaction, services, {
    kind: 'daily_steps',
    target,
    isActive: true,
    effectiveFrom,
  });
  await recalculateRange(transaction, services, { startDate: effectiveFrom, endDate: MAX_DATE });
}
