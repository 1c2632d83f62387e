import { GERMAN_REGION, US_REGION } from '../../../dev/testing/regions';
import { formatCompactNumber, formatDecimalInput, formatNumber } from '../numberFormats';

describe('formatNumber', () => {
  it('uses the separators of region', () => {
    expect(formatNumber(1_234_567.8, GERMAN_REGION, 2)).toBe('1.234.567,80');
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(formatNumber(-0.2, US_REGION)).toBe('0');
  });
});

it.each([
  [999, '999'],
  [8_432, '8.4k'],
  [99_960, '100k'],
  [999_600, '1.0M'],
])('formatCompactNumber formats %d as "%s"', (value, expectedText) => {
  expect(formatCompactNumber(value, US_REGION)).toBe(expectedText);
});

it('formatDecimalInput omits group separators', () => {
  expect(formatDecimalInput(1234.5, GERMAN_REGION, 2)).toBe('1234,50');
});
