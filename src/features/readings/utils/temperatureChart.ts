import { parseISO } from 'date-fns/parseISO';
import type { AxisLabel, ChartPoint } from '../../../components/charts/lineChartGeometry';
import type { Region } from '../../../services/Region';
import type { DateRange, LocalDate } from '../../../types/calendar';
import { formatDate } from '../../../utils/dateFormats';
import { countDaysBetween, listDates, shiftDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numberFormats';
import type { Reading } from '../types';
import { formatReadingTime, formatTemperature } from './readingFormats';

const MAX_DAILY_LABEL_COUNT = 7;
const SPARSE_LABEL_INTERVAL_DAYS = 9;

/** Returns 7, or 30 if the last 7 days have no temperature. `readings` is newest first. */
export function getInitialDayCount(readings: readonly Reading[], today: LocalDate): number {
  const latestDate = readings.find(reading => reading.tempC !== null)?.date;
  return latestDate && countDaysBetween(latestDate, today) < 7 ? 7 : 30;
}

/** Returns the temperatures of `range`, which ends today, oldest first. `readings` is newest first. */
export function createTemperaturePoints(
  readings: readonly Reading[],
  { startDate, endDate }: DateRange,
  region: Region,
): ChartPoint[] {
  const startMs = parseISO(startDate).getTime();
  const durationMs = parseISO(shiftDate(endDate, 1)).getTime() - startMs;
  return readings
    .flatMap(({ id, takenAt, tempC }) => {
      const positionFraction = (Date.parse(takenAt) - startMs) / durationMs;
      if (tempC === null || positionFraction < 0 || positionFraction >= 1) return [];
      const timeText = formatReadingTime(takenAt, endDate, region);
      const description = `${timeText}: ${formatTemperature(tempC, region)}`;
      return { key: id, positionFraction, value: tempC, description };
    })
    .reverse();
}

/** Labels the middle of each day of a short `range`, and of a few days of a long one. */
export function createDateLabels(range: DateRange): AxisLabel[] {
  const dates = listDates(range);
  const isSparse = dates.length > MAX_DAILY_LABEL_COUNT;
  return dates.flatMap((date, index) => {
    const ageDays = dates.length - 1 - index;
    if (isSparse && ageDays % SPARSE_LABEL_INTERVAL_DAYS !== 0) return [];
    return {
      text: formatDate(date, isSparse ? 'd MMM' : 'EEE'),
      positionFraction: (index + 0.5) / dates.length,
    };
  });
}

/** Returns "36.4–38.2 °C", or one temperature if all are equal. `points` must not be empty. */
export function formatPointRange(points: readonly { value: number }[], region: Region): string {
  const values = points.map(point => point.value);
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const maximumText = formatTemperature(maximum, region);
  return minimum === maximum ? maximumText : `${formatNumber(minimum, region, 1)}–${maximumText}`;
}
