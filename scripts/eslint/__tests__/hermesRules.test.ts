import { Linter } from 'eslint';

const { HERMES_RULES } = jest.requireActual<{ HERMES_RULES: Linter.RulesRecord }>('../hermesRules');

function listViolatedRules(source: string) {
  return new Linter().verify(source, { rules: HERMES_RULES }).map(({ ruleId }) => ruleId);
}

it.each([
  ['crypto.randomUUID()', 'no-restricted-globals'],
  ['globalThis.crypto.randomUUID()', 'no-restricted-globals'],
  ['rows.toSorted()', 'no-restricted-properties'],
  ['Object.groupBy(rows, getDate)', 'no-restricted-properties'],
  ['dates.union(otherDates)', 'no-restricted-properties'],
  ['new Intl.PluralRules("en")', 'no-restricted-properties'],
  ['new Intl.NumberFormat("en", { notation: "compact" })', 'no-restricted-syntax'],
  ['rowsById.values().map(getDate)', 'no-restricted-syntax'],
  ['/a/v.test(text)', 'no-restricted-syntax'],
])('forbids %s', (source, expectedRule) => {
  expect(listViolatedRules(source)).toEqual([expectedRule]);
});

it.each([
  'rows.toReversed()',
  'z.union([first, second])',
  'Object.values(rowsById).map(getDate)',
  'Array.from(rowsById.values()).map(getDate)',
  'new Intl.NumberFormat("en", { maximumFractionDigits: 1 })',
])('allows %s', source => {
  expect(listViolatedRules(source)).toEqual([]);
});
