import { formatHistoryPeriod, getHistoryPeriod, shiftHistoryPeriod } from '../historyPeriods';

test.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2027-01-01', '2027-01-01', '2027-12-31'],
] as const)('the %s of %s runs from %s to %s', (unit, date, startDate, endDate) => {
  expect(getHistoryPeriod(unit, date)).toEqual({ unit, startDate, endDate });
});

test.each([
  ['week', -1, '2027-01-18'],
  ['week', 1, '2027-02-01'],
  ['month', -1, '2026-12-01'],
  ['month', 1, '2027-02-01'],
  ['year', -1, '2026-01-01'],
] as const)(
  'the %s of 2027-01-31 shifted by %i starts on %s',
  (unit, periodOffset, expectedStartDate) => {
    const period = getHistoryPeriod(unit, '2027-01-31');
    expect(shiftHistoryPeriod(period, periodOffset).startDate).toBe(expectedStartDate);
  },
);

test('the title of a week keeps its last day and month on one line', () => {
  const period = getHistoryPeriod('week', '2027-01-03');
  expect(formatHistoryPeriod(period, '2027-01-21')).toBe('28 December–3\u00A0January');
});
