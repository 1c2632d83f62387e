import fc from 'fast-check';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import { shiftDate } from '../../../../utils/dates';
import { changeSchedule, createSchedule, FREQUENCIES, listDueDates } from '../recurrence';

test('follows 31 January with 28 February and 31 March', () => {
  expect(listDueDates(createSchedule('monthly', '2027-01-31'), '2027-03-31')).toEqual([
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('returns to 29 February in the next leap year', () => {
  expect(listDueDates(createSchedule('yearly', '2024-02-29'), '2028-12-31')).toEqual([
    '2025-02-28',
    '2026-02-28',
    '2027-02-28',
    '2028-02-29',
  ]);
});

test('keeps the weekday across a clock change at midnight', () => {
  setTimeZone('America/Santiago');

  expect(listDueDates(createSchedule('weekly', '2027-08-29'), '2027-09-12')).toEqual([
    '2027-09-05',
    '2027-09-12',
  ]);
});

test('anchors a changed frequency at the next due date', () => {
  const schedule = createSchedule('weekly', '2027-01-21');

  expect(changeSchedule(schedule, { frequency: 'monthly', nextDueDate: null })).toEqual({
    frequency: 'monthly',
    anchorDate: '2027-01-28',
    nextDueDate: '2027-01-28',
  });
});

test('lists the same dates whether they are posted in one step or two', () => {
  const dayCountArbitrary = fc.integer({ min: 0, max: 800 });
  fc.assert(
    fc.property(
      fc.constantFrom(...FREQUENCIES),
      fc.tuple(dayCountArbitrary, dayCountArbitrary, dayCountArbitrary),
      (frequency, [anchorOffset, middleOffset, endOffset]) => {
        const anchorDate = shiftDate('2027-01-31', anchorOffset);
        const middleDate = shiftDate(anchorDate, middleOffset);
        const endDate = shiftDate(middleDate, endOffset);
        const schedule = createSchedule(frequency, anchorDate);

        expect([
          ...listDueDates(schedule, middleDate),
          ...listDueDates(createSchedule(frequency, anchorDate, middleDate), endDate),
        ]).toEqual(listDueDates(schedule, endDate));
      },
    ),
    { seed: 1 },
  );
});
