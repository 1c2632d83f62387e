import type { DailyStepTotal } from '../../../services/HealthStore';
import type { LocalDate } from '../../../types/calendar';
import type { WorkoutSession } from '../types';

/** Records that the latest segment had reached `segmentSteps` by the end of `date`. */
export function recordStepsUntilDate(
  session: WorkoutSession,
  date: LocalDate,
  segmentSteps: number,
): WorkoutSession {
  const { cumulativeStepsByDate, segment } = session;
  const earlierSegmentSteps = (session.steps ?? 0) - segment.steps;
  const cumulativeSteps = Math.max(
    cumulativeStepsByDate[date] ?? 0,
    earlierSegmentSteps + Math.min(segmentSteps, segment.steps),
  );
  return {
    ...session,
    cumulativeStepsByDate: { ...cumulativeStepsByDate, [date]: cumulativeSteps },
  };
}

/** Divides the steps of `session` among the dates on which they were measured. */
export function listSessionDailySteps({ cumulativeStepsByDate }: WorkoutSession): DailyStepTotal[] {
  const totals: DailyStepTotal[] = [];
  let assignedSteps = 0;
  for (const date of Object.keys(cumulativeStepsByDate).sort()) {
    const steps = (cumulativeStepsByDate[date] ?? 0) - assignedSteps;
    if (steps <= 0) continue;
    totals.push({ date, steps });
    assignedSteps += steps;
  }
  return totals;
}
