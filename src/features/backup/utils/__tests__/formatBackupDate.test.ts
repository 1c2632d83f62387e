import { formatBackupDate } from '../formatBackupDate';

it.each([
  [null, 'Never'],
  ['2027-01-21', 'Today'],
  ['2027-01-18', 'Monday'],
  ['2026-12-28', '28 Dec'],
  ['2026-01-21', 'Jan 2026'],
])('formats %s as "%s" on 2027-01-21', (backupDate, expectedText) => {
  expect(formatBackupDate(backupDate, '2027-01-21')).toBe(expectedText);
});
