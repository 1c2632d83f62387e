import type { StepDay } from '../../steps/types';
import { summarizeStepDays } from '../../steps/utils/summarizeStepDays';
import type { StepMetrics } from '../types';

/** Returns `null` if none of `days` has step data. */
export function calculateStepMetrics(days: readonly StepDay[]): StepMetrics | null {
  const { bestDay, goalDayCount, totalSteps } = summarizeStepDays(days);
  if (!bestDay) return null;
  const stepDayCount = days.filter(day => day.steps > 0).length;
  const goalHitRate = goalDayCount / stepDayCount;
  return { totalSteps, stepDayCount, goalDayCount, goalHitRate, bestDay };
}

export function calculateChangePercent(
  value: number | null,
  previousValue: number | null,
): number | null {
  if (!value || !previousValue) return null;
  return Math.round((value / previousValue) * 100) - 100;
}
