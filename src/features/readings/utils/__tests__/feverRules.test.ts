import { isFeverish, isSickReading } from '../feverRules';

it.each([
  [null, false],
  [37.2, false],
  [37.3, true],
])('isFeverish(%p) returns %p', (tempC, expected) => {
  expect(isFeverish(tempC)).toBe(expected);
});

it.each([
  [{ tempC: 37.3, feeling: 'great' }, true],
  [{ tempC: null, feeling: 'unwell' }, true],
  [{ tempC: 37.2, feeling: 'tired' }, false],
] as const)('isSickReading(%j) returns %p', (reading, expected) => {
  expect(isSickReading(reading)).toBe(expected);
});
