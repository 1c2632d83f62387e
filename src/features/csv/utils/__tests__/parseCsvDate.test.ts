import { parseCsvDate } from '../parseCsvDate';

test.each([
  '2026-03-04',
  '2026/3/4',
  '2026. 3. 4.',
  '20260304',
  '2026年3月4日',
  '２０２６／０３／０４',
  '04/03/2026',
  '4.3.26',
  '04-Mar-2026',
  '4th March 2026',
  'March 4, 2026',
  'Wed, 4 Mar 2026',
  '2026-03-04 23:30:21.000',
  '2026-03-04T23:30:00-08:00',
  '04/03/2026, 11:30\u202FPM',
])('reads "%s" as 2026-03-04 in day-first order', cell => {
  expect(parseCsvDate(cell, 'dayFirst')).toBe('2026-03-04');
});

test.each([
  ['dayFirst', '2012-11-10'],
  ['monthFirst', '2012-10-11'],
  ['yearFirst', '2010-11-12'],
] as const)('reads "10/11/12" in %s order as %s', (dateOrder, expectedDate) => {
  expect(parseCsvDate('10/11/12', dateOrder)).toBe(expectedDate);
});

test.each([
  '',
  'Pending',
  '29/02/2026',
  '04/13/2026',
  '04/00/2026',
  '04/03',
  '4 Mars 2026',
  '0026-03-04',
  '12345678',
  '2026-03-04;Tea',
])('returns null for "%s"', cell => {
  expect(parseCsvDate(cell, 'dayFirst')).toBeNull();
});
