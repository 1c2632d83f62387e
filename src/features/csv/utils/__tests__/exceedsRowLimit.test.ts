import { exceedsRowLimit } from '../exceedsRowLimit';

test.each([
  [false, 200_000, '2027-01-05,4\n'],
  [true, 200_001, '2027-01-05,4\n'],
  [true, 200_001, '"2027-01-05","4"\r\n'],
  [true, 200_001, '2027-01-05,4,12" pizza\n'],
  [false, 200_000, '2027-01-05,4\n\n,"",\r\n'],
  [false, 200_000, '2027-01-05,4,"a ""b""\nc"\n'],
])('returns %s for a header and %i times %j', (expectedResult, rowCount, rowText) => {
  expect(exceedsRowLimit(`Date,Amount\n${rowText.repeat(rowCount)}`, '\n')).toBe(expectedResult);
});
