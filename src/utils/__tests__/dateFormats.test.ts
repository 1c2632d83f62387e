import { US_REGION } from '../../../dev/testing/regions';
import { formatDateRange, formatRelativeDate, formatTimeOfDay } from '../dateFormats';

const TODAY = '2027-01-21';

it.each([
  ['2027-01-22', '22 January'],
  ['2027-01-21', 'Today'],
  ['2027-01-20', 'Yesterday'],
  ['2027-01-15', 'Friday'],
  ['2027-01-14', '14 January'],
  ['2026-12-31', '31 December 2026'],
])('formatRelativeDate formats %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-11', '2027-01-17', '11–17 January'],
  ['2026-12-28', '2027-01-03', '28 December–3 January'],
  ['2026-12-21', '2026-12-27', '21–27 December 2026'],
])('formatDateRange formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate }, TODAY)).toBe(expectedText);
});

it.each([
  [true, '19:05'],
  [false, '7:05 PM'],
])('formatTimeOfDay with uses24HourClock %s returns "%s"', (uses24HourClock, expectedText) => {
  expect(formatTimeOfDay(new Date('2027-01-21T19:05'), { ...US_REGION, uses24HourClock })).toBe(
    expectedText,
  );
});
