import type { LocalDate, LocalMonth } from '../../../types/calendar';
import { countDaysBetween, getMonthRange, toLocalMonth } from '../../../utils/dates';
import type { Budget } from '../types';
import { calculateAlertLevel } from './budgetAlertRules';

export type BudgetStatus = 'over' | 'nearLimit' | 'abovePace' | 'onTrack' | 'withinBudget';

interface MonthFigures {
  month: LocalMonth;
  budget: Budget;
  totalCents: number;
  /** The recurring expenses that are still due in `month`. */
  upcomingCents: number;
}

/** Returns `null` unless `month` contains `today`. Today counts as both elapsed and remaining. */
export function calculateBudgetPace(
  { month, budget, totalCents, upcomingCents }: MonthFigures,
  today: LocalDate,
) {
  if (month !== toLocalMonth(today)) return null;
  const { startDate, endDate } = getMonthRange(month);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const elapsedDayCount = countDaysBetween(startDate, today) + 1;
  const remainingDayCount = countDaysBetween(today, endDate) + 1;
  const availableCents = Math.max(0, budget.limitCents - totalCents - upcomingCents);

  return {
    elapsedFraction: elapsedDayCount / dayCount,
    isOnTrack: totalCents * dayCount <= budget.limitCents * elapsedDayCount,
    remainingDayCount,
    dailyAllowanceCents: Math.floor(availableCents / remainingDayCount),
  };
}

/** `figures.budget` must have a limit. */
export function getBudgetStatus(figures: MonthFigures, today: LocalDate): BudgetStatus {
  const alertLevel = calculateAlertLevel(figures.totalCents, figures.budget);
  const pace = calculateBudgetPace(figures, today);
  if (alertLevel === 'over') return 'over';
  if (!pace) return 'withinBudget';
  if (pace.isOnTrack) return 'onTrack';
  return alertLevel === 'warn' ? 'nearLimit' : 'abovePace';
}
