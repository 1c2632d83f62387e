import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { SqlExecutor } from '../../../services/Database';
import type { LocalDate } from '../../../types/calendar';
import { shiftDate } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import { readTemperatureRange } from '../../readings/service/readingRepository';
import { listStepDays } from '../../steps/service/stepDays';
import { getPeriodRange } from '../../steps/utils/historyPeriods';
import { readWorkoutTotals } from '../../workout/service/workoutRepository';
import type { Report, ReportPeriod, ReportSummary } from '../types';
import { calculateChangePercent, calculateStepMetrics } from '../utils/reportMetrics';
import { findReportSummary } from './reportRepository';

function hasData({ avgSteps, totalWorkouts, readingCount }: ReportSummary): boolean {
  return avgSteps !== null || totalWorkouts > 0 || readingCount > 0;
}

/** Calculates a report from the current data. Resolves with `null` for a period without data. */
export async function readReport(
  executor: SqlExecutor,
  period: ReportPeriod,
  periodStart: LocalDate,
): Promise<Report | null> {
  const range = getPeriodRange(period, periodStart);
  const summary = await findReportSummary(executor, period, range.endDate);
  if (!summary || !hasData(summary)) return null;

  const previousSummary = await findReportSummary(executor, period, shiftDate(periodStart, -1));
  const days = await listStepDays(executor, range);
  const { activeSeconds } = await readWorkoutTotals(executor, range);
  const temperatureRange = await readTemperatureRange(executor, range);
  return {
    ...summary,
    ...temperatureRange,
    days,
    stepMetrics: calculateStepMetrics(days),
    changePercent: calculateChangePercent(summary.avgSteps, previousSummary?.avgSteps ?? null),
    activeMin: secondsToMinutes(activeSeconds),
    blessingPoints: sumNumbers(days.map(day => day.points)),
  };
}
