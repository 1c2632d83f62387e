import fc from 'fast-check';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import { shiftDate } from '../../../../utils/dates';
import { countFinishedPeriods, getNextReportDate, listFinishedPeriods } from '../reportPeriods';

// In January these are UTC-8, UTC+5:45 and UTC+13.
describe.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('a week is unfinished on its Sunday', () => {
    expect(listFinishedPeriods('week', '2027-01-13', '2027-01-17')).toEqual([]);
  });

  test('a week is finished on the next Monday', () => {
    expect(listFinishedPeriods('week', '2027-01-13', '2027-01-18')).toEqual([
      { startDate: '2027-01-11', endDate: '2027-01-17' },
    ]);
  });

  test('a month is unfinished on its last day', () => {
    expect(listFinishedPeriods('month', '2026-12-05', '2026-12-31')).toEqual([]);
  });

  test('December is finished on 1 January', () => {
    expect(listFinishedPeriods('month', '2026-12-05', '2027-01-01')).toEqual([
      { startDate: '2026-12-01', endDate: '2026-12-31' },
    ]);
  });

  test('one week spans the end of the year', () => {
    expect(listFinishedPeriods('week', '2027-01-01', '2027-01-04')).toEqual([
      { startDate: '2026-12-28', endDate: '2027-01-03' },
    ]);
  });

  test.each([
    ['2027-02-01', '2027-02-28', '2027-03-01'],
    ['2028-02-01', '2028-02-29', '2028-03-01'],
  ])('the February of %s ends on %s', (startDate, endDate, today) => {
    expect(listFinishedPeriods('month', startDate, today)).toEqual([{ startDate, endDate }]);
  });

  test.each([
    ['Los Angeles sets clocks forward', '2027-03-08', '2027-03-14', '2027-03-15'],
    ['Los Angeles sets clocks back', '2027-11-01', '2027-11-07', '2027-11-08'],
    ['Auckland sets clocks back', '2027-03-29', '2027-04-04', '2027-04-05'],
    ['Auckland sets clocks forward', '2027-09-20', '2027-09-26', '2027-09-27'],
  ])('the week in which %s has seven dates', (_, startDate, endDate, today) => {
    expect(listFinishedPeriods('week', startDate, today)).toEqual([{ startDate, endDate }]);
  });

  test('countFinishedPeriods equals the number of listed weeks and months', () => {
    const dateArbitrary = fc.nat(800).map(dayOffset => shiftDate('2026-06-01', dayOffset));
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, (firstDate, today) => {
        const weeks = listFinishedPeriods('week', firstDate, today);
        const months = listFinishedPeriods('month', firstDate, today);
        expect(countFinishedPeriods(firstDate, today)).toBe(weeks.length + months.length);
      }),
      { seed: 5 },
    );
  });
});

describe('getNextReportDate', () => {
  test('returns the next Monday when the week ends first', () => {
    expect(getNextReportDate(['week', 'month'], '2027-01-21')).toBe('2027-01-25');
  });

  test('returns the first of the next month when the month ends first', () => {
    expect(getNextReportDate(['week', 'month'], '2026-12-29')).toBe('2027-01-01');
  });
});
