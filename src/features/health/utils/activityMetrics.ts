import { sumNumbers } from '../../../utils/sumNumbers';
import type { StepDay } from '../../steps/types';
import type { StepMetrics } from '../types';

/** Returns `null` if none of `days` has step data. */
export function calculateStepMetrics(days: readonly StepDay[]): StepMetrics | null {
  const stepDays = days.filter(day => day.steps > 0);
  if (stepDays.length === 0) return null;

  const goalDayCount = stepDays.filter(day => day.isGoalMet).length;
  return {
    totalSteps: sumNumbers(stepDays.map(day => day.steps)),
    stepDayCount: stepDays.length,
    goalDayCount,
    goalHitRate: goalDayCount / stepDays.length,
    bestDay: stepDays.reduce((bestDay, day) => (day.steps > bestDay.steps ? day : bestDay)),
  };
}

/** Averages the days that have step data, or returns `null` if none has. */
export function calculateAverageSteps(days: readonly StepDay[]): number | null {
  const metrics = calculateStepMetrics(days);
  return metrics && metrics.totalSteps / metrics.stepDayCount;
}

export function calculateChangePercent(
  value: number | null,
  previousValue: number | null,
): number | null {
  if (!value || !previousValue) return null;
  return Math.round((value / previousValue) * 100) - 100;
}
