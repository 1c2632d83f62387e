import type { LocalMonth } from '../../../types/calendar';
import { toLocalMonth } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import type { StepDay } from '../types';

interface StepSummary {
  totalSteps: number;
  /** Over the days that have step data, or 0 if none has. */
  averageSteps: number;
  /** The earliest day with the most steps, or `undefined` if no day has step data. */
  bestDay: StepDay | undefined;
  goalDayCount: number;
}

interface MonthSummary extends StepSummary {
  month: LocalMonth;
}

export function summarizeStepDays(days: readonly StepDay[]): StepSummary {
  const daysWithSteps = days.filter(day => day.steps > 0);
  const stepCounts = daysWithSteps.map(day => day.steps);
  const totalSteps = sumNumbers(stepCounts);
  const maxSteps = Math.max(...stepCounts);
  return {
    totalSteps,
    averageSteps: totalSteps > 0 ? Math.round(totalSteps / daysWithSteps.length) : 0,
    bestDay: daysWithSteps.find(day => day.steps === maxSteps),
    goalDayCount: days.filter(day => day.isGoalMet).length,
  };
}

export function summarizeByMonth(days: readonly StepDay[]): MonthSummary[] {
  const months = new Set(days.map(day => toLocalMonth(day.date)));
  return [...months].map(month => ({
    month,
    ...summarizeStepDays(days.filter(day => day.date.startsWith(month))),
  }));
}
