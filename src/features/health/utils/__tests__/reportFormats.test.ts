import { US_REGION } from '../../../../../dev/testing/regions';
import type { ReportSummary } from '../../types';
import {
  formatPreviousPeriod,
  formatReportSummary,
  formatTemperatureRange,
} from '../reportFormats';

const EMPTY_SUMMARY: ReportSummary = {
  id: 'report',
  period: 'week',
  periodStart: '2027-01-11',
  avgSteps: null,
  totalWorkouts: 0,
  readingCount: 0,
};

test.each([
  [{ avgSteps: 8_840, totalWorkouts: 3 }, '8,840 steps a day · 3\u00A0workouts'],
  [{ avgSteps: 8_840 }, '8,840 steps a day'],
  [{ totalWorkouts: 1 }, '1\u00A0workout'],
  [{ readingCount: 2 }, '2 readings'],
  [{}, 'Not enough data'],
])('the summary of %j is "%s"', (metrics, expectedText) => {
  expect(formatReportSummary({ ...EMPTY_SUMMARY, ...metrics }, US_REGION)).toBe(expectedText);
});

test('the period before January is December', () => {
  const summary = { ...EMPTY_SUMMARY, period: 'month', periodStart: '2027-01-01' } as const;

  expect(formatPreviousPeriod(summary)).toBe('December');
});

test.each([
  [36.4, 37, '36.4–37.0'],
  [36.6, 36.6, '36.6'],
  [null, null, null],
])('the temperature range from %s to %s is %s', (tempMin, tempMax, expectedText) => {
  expect(formatTemperatureRange({ tempMin, tempMax }, US_REGION)).toBe(expectedText);
});
