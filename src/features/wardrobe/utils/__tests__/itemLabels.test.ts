import { formatWearAge } from '../itemLabels';

it.each([
  ['2027-01-22', 'today'],
  ['2027-01-21', 'today'],
  ['2027-01-20', 'yesterday'],
  ['2026-11-23', '59 days ago'],
  ['2026-11-22', '2 months ago'],
  ['2026-01-21', '1 year ago'],
])('formats a wear on %s as "%s" on 21 January 2027', (wornOn, expectedText) => {
  expect(formatWearAge(wornOn, '2027-01-21')).toBe(expectedText);
});
