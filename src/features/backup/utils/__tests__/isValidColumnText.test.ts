import { isValidColumnText } from '../isValidColumnText';

it.each([
  ['date', '2027-01-18', true],
  ['date', '0027-01-18', true],
  ['date', '-0001-01-18', false],
  ['month', '-0001-01', false],
  ['effectiveFrom', '-0001-01-18', false],
  ['wornOn', '-0001-01-18', false],
  ['takenAt', '2027-01-18T23:24:00.000Z', true],
  ['takenAt', '2027-01-18T24:30:00.000Z', false],
  ['note', '-5% at T24', true],
  ['seasons', '["winter","all-season"]', true],
  ['seasons', '["Winter"]', false],
  ['seasons', 'winter', false],
  ['itemIds', '["item-1","deleted-item"]', true],
  ['itemIds', '["item-1",null]', false],
])('for a %s of %s, returns %s', (columnName, text, expected) => {
  expect(isValidColumnText(text, columnName)).toBe(expected);
});
