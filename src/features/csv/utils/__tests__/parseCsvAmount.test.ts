import { parseCsvAmount } from '../parseCsvAmount';

test.each([
  ['16.90', '.', 1690],
  ['16.9', '.', 1690],
  ['16.9000', '.', 1690],
  ['16.899999999999999', '.', 1690],
  ['1.69E+01', '.', 1690],
  ['１６．９０', '.', 1690],
  ['.5', '.', 50],
  ['$1,234.50', '.', 123450],
  ['1,234', '.', 123400],
  ["CHF 1'234.50", '.', 123450],
  ['₹1,23,456.00', '.', 12345600],
  ['Rs.500', '.', 50000],
  ['1.234,50 €', ',', 123450],
  ['1\u202F234,50 zł', ',', 123450],
  ['R$ 12,50', ',', 1250],
  ['9,999,999.99', '.', 999999999],
] as const)('reads "%s" with decimal mark "%s" as %i cents', (cell, decimalMark, amountCents) => {
  expect(parseCsvAmount(cell, decimalMark)).toEqual({ amountCents, sign: 'unsigned' });
});

test.each([
  ['-12.50', 'minus'],
  ['−$12.50', 'minus'],
  ['$-12.50', 'minus'],
  ['12.50-', 'minus'],
  ['($12.50)', 'minus'],
  ['12.50 DR', 'minus'],
  ['+ £12.50', 'plus'],
  ['12.50 Cr', 'plus'],
  ['12.50 IDR', 'unsigned'],
])('reads the sign of "%s" as %s', (cell, sign) => {
  expect(parseCsvAmount(cell, '.')).toEqual({ amountCents: 1250, sign });
});

test.each([
  ['n/a', 'notANumber'],
  ['about 12', 'notANumber'],
  ['1.2k', 'notANumber'],
  ['12%', 'notANumber'],
  ['12,50', 'notANumber'],
  ['1.234.567', 'notANumber'],
  ['12.345', 'tooManyDecimals'],
  ['10000000', 'tooLarge'],
])('rejects "%s" as %s when the decimal mark is a point', (cell, error) => {
  expect(parseCsvAmount(cell, '.')).toEqual({ error });
});
