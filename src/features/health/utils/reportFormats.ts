import type { Region } from '../../../services/Region';
import type { LocalDate } from '../../../types/calendar';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import type { TemperatureRange } from '../../readings/types';
import { formatHistoryPeriod, getHistoryPeriod } from '../../steps/utils/historyPeriods';
import { formatStepCount } from '../../steps/utils/stepFormats';
import type { ReportPeriod, ReportSummary } from '../types';
import { getNextReportDate } from './reportPeriods';

/** Returns "11–17 January" or "December 2026". */
export function formatReportTitle(
  { period, periodStart }: Pick<ReportSummary, 'period' | 'periodStart'>,
  today: LocalDate,
): string {
  return formatHistoryPeriod(getHistoryPeriod(period, periodStart), today);
}

/** Returns "the week before", or the name of the previous month. */
export function formatPreviousPeriod({ period, periodStart }: ReportSummary): string {
  return period === 'week' ? 'the week before' : formatDate(shiftDate(periodStart, -1), 'MMMM');
}

/** Returns "8,840 steps a day · 3 workouts", or as much of it as the period has data for. */
export function formatReportSummary(
  { avgSteps, totalWorkouts, readingCount }: ReportSummary,
  region: Region,
): string {
  const workouts = `${totalWorkouts}\u00A0${pluralizeNoun(totalWorkouts, 'workout')}`;
  if (avgSteps !== null) {
    const steps = `${formatStepCount(avgSteps, region)} a day`;
    return totalWorkouts > 0 ? `${steps} · ${workouts}` : steps;
  }
  if (totalWorkouts > 0) return workouts;
  if (readingCount > 0) return `${readingCount} ${pluralizeNoun(readingCount, 'reading')}`;
  return 'Not enough data';
}

/** Returns "36.4–36.9", "36.6" for equal bounds, or `null` without a temperature. */
export function formatTemperatureRange(
  { tempMin, tempMax }: TemperatureRange,
  region: Region,
): string | null {
  if (tempMin === null || tempMax === null) return null;
  const bounds = tempMin === tempMax ? [tempMin] : [tempMin, tempMax];
  return bounds.map(tempC => formatNumber(tempC, region, 1)).join('–');
}

export function formatFirstReportMessage(
  periods: readonly ReportPeriod[],
  today: LocalDate,
): string {
  const date = formatDate(getNextReportDate(periods, today), 'EEEE d\u00A0MMMM');
  return `Your first one arrives on ${date}.`;
}
