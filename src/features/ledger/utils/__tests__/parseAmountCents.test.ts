import fc from 'fast-check';
import { GERMAN_REGION, US_REGION } from '../../../../../dev/testing/regions';
import { formatMoney } from '../../../../utils/money';
import { MAX_AMOUNT_CENTS, parseAmountCents } from '../parseAmountCents';

test.each([
  ['16.90', 1690],
  ['2,55', 255],
  ['0.01', 1],
  ['0', 0],
  ['.5', 50],
  ['5.', 500],
  [' 850 ', 85_000],
  ['1,234.50', 123_450],
  ['1.234,50', 123_450],
  ['1\u202F234,50', 123_450],
  ["1'234.50", 123_450],
  ['1,23,456.50', 12_345_650],
  ['1,234,567', 123_456_700],
  ['9,999,999.99', 999_999_999],
])('converts "%s" to %i cents', (text, amountCents) => {
  expect(parseAmountCents(text)).toEqual({ amountCents });
});

test.each(['12.345', '12,345', '1,234.567'])('returns tooManyDecimals for "%s"', text => {
  expect(parseAmountCents(text)).toEqual({ error: 'tooManyDecimals' });
});

test.each(['', '.', '-5', '1e3', '12abc', '1.2.3', '1,234,50', '12 50'])(
  'returns notANumber for "%s"',
  text => {
    expect(parseAmountCents(text)).toEqual({ error: 'notANumber' });
  },
);

test('returns tooLarge one cent above the maximum', () => {
  expect(parseAmountCents('10000000')).toEqual({ error: 'tooLarge' });
});

test('parses every formatted amount back to its cents', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
      fc.constantFrom(US_REGION, GERMAN_REGION),
      (amountCents, region) => {
        expect(parseAmountCents(formatMoney(amountCents, '', region))).toEqual({ amountCents });
      },
    ),
    { seed: 1 },
  );
});
