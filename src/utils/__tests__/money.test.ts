import { GERMAN_REGION, US_REGION } from '../../../dev/testing/regions';
import { formatMoney } from '../money';

it.each([
  [0, '$0.00'],
  [1, '$0.01'],
  [-5_000, '−$50.00'],
  [999_999_999, '$9,999,999.99'],
])('formats %d cents as "%s"', (amountCents, expectedText) => {
  expect(formatMoney(amountCents, '$', US_REGION)).toBe(expectedText);
});

it('uses the separators of region', () => {
  expect(formatMoney(128_450, '€', GERMAN_REGION)).toBe('€1.284,50');
});

it('separates a currency that ends in a letter with a no-break space', () => {
  expect(formatMoney(1_200, 'zł', US_REGION)).toBe('zł\u00A012.00');
});
