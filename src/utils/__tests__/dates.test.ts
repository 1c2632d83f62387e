import { setTimeZone } from '../../../dev/testing/setTimeZone';
import {
  countDaysBetween,
  getMonthRange,
  getTrailingRange,
  getWeekRange,
  listDates,
  shiftDate,
  shiftMonth,
  toLocalDate,
} from '../dates';

describe('toLocalDate', () => {
  it.each([
    ['Pacific/Tongatapu', '2026-08-31T00:30:00+13:00'],
    ['Pacific/Tongatapu', '2026-08-31T23:30:00+13:00'],
    ['Pacific/Pitcairn', '2026-08-31T00:30:00-08:00'],
    ['Pacific/Pitcairn', '2026-08-31T23:30:00-08:00'],
  ])('returns 31 August in %s for %s', (timeZone, timestamp) => {
    setTimeZone(timeZone);
    expect(toLocalDate(new Date(timestamp))).toBe('2026-08-31');
  });
});

describe('listDates', () => {
  it.each([
    ['America/Los_Angeles', '2027-03-20'],
    ['America/Los_Angeles', '2026-11-10'],
    ['America/Santiago', '2026-09-15'],
  ])('returns 30 distinct dates across the clock change in %s before %s', (timeZone, endDate) => {
    setTimeZone(timeZone);
    expect(new Set(listDates(getTrailingRange(endDate, 30))).size).toBe(30);
  });

  it('returns no dates when endDate is before startDate', () => {
    expect(listDates({ startDate: '2027-01-10', endDate: '2027-01-05' })).toEqual([]);
  });
});

it('shifts a date across the end of a year', () => {
  expect(shiftDate('2026-12-31', 1)).toBe('2027-01-01');
});

it('shifts a month across the start of a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('counts a 23-hour day as one day', () => {
  setTimeZone('America/Los_Angeles');
  expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
});

it('assigns a Sunday to the week that began on the Monday before', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});
