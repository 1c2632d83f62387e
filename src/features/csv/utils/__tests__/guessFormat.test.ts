import type { CsvFormat } from '../../types';
import { guessFormat } from '../guessFormat';

function guessFromLines(lines: string[], overrides: Partial<CsvFormat> = {}) {
  const rows = lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split(';') }));
  return guessFormat(rows, overrides);
}

test.each<[string, string[], Partial<CsvFormat>]>([
  [
    'the header below title rows',
    ['Expense notes', 'Balance;2027-01-20;900.00', 'DATE;AMOUNT', '2027-01-05;4.20'],
    { headerRowIndex: 2, dateColumn: 0, amountColumn: 1 },
  ],
  ['no header in a footer', ['2027-01-05;4.20', 'Category;Total'], { headerRowIndex: -1 }],
  [
    'a header with unknown names',
    ['日付;内容;金額', '2027-01-05;お茶;420'],
    { headerRowIndex: 0, dateColumn: 0, payeeColumn: 1, amountColumn: 2 },
  ],
  [
    'the columns of a file without a header',
    ['17;Corner shop;2027-01-05;4.20;995.80'],
    { headerRowIndex: -1, payeeColumn: 1, dateColumn: 2, amountColumn: 3 },
  ],
  [
    'the amount after a balance and a value date',
    ['Date;Value date;Balance;Value', '2027-01-05;2027-01-06;995.80;4.20'],
    { dateColumn: 0, amountColumn: 3 },
  ],
  [
    'an empty debit column',
    ['Date;Credit;Debit;Balance', '2027-01-05;50.00;;950.00'],
    { incomeColumn: 1, amountColumn: 2 },
  ],
  [
    'a type column named Debit/Credit',
    ['Date;Debit/Credit;Sum', '2027-01-05;Debit;4.20', '2027-01-06;Credit;9.00'],
    { typeColumn: 1, amountColumn: 2, incomeColumn: -1 },
  ],
  [
    'no type column in a payment type',
    ['Date;Payment type;Amount', '2027-01-05;Credit;4.20'],
    { typeColumn: -1 },
  ],
  [
    'a German payee beside a note',
    [
      'Buchungstag;Verwendungszweck;Beguenstigter/Zahlungspflichtiger;Betrag',
      '2027-01-05;Einkauf;Markt;4,20',
    ],
    { noteColumn: 1, payeeColumn: 2 },
  ],
  ['day first from a day above 12', ['03/04/2026;1', '13/04/2026;1'], { dateOrder: 'dayFirst' }],
  [
    'month first from a day above 12',
    ['03/04/2026;1', '03/14/2026;1'],
    { dateOrder: 'monthFirst' },
  ],
  ['a decimal comma', ['2027-01-05;1.200', '2027-01-06;4,20'], { decimalMark: ',' }],
  ['a decimal comma before an exponent', ['2027-01-05;1,69E+01'], { decimalMark: ',' }],
  [
    'negative expenses in a bank account',
    ['2027-01-05;-4.20', '2027-01-06;900'],
    { expenseSign: 'minus' },
  ],
  [
    'positive expenses on a card',
    ['2027-01-05;4', '2027-01-06;5', '2027-01-07;6', '2027-01-08;-15'],
    { expenseSign: 'unsigned' },
  ],
  [
    'positive debits beside a reversal',
    ['Date;Debit;Credit', '2027-01-05;12.50;', '2027-01-06;30.00;', '2027-01-07;-5.00;'],
    { expenseSign: 'unsigned' },
  ],
  [
    'negative debits',
    ['Date;Debit;Credit', '2027-01-05;-12.50;', '2027-01-06;;900.00'],
    { expenseSign: 'minus' },
  ],
  [
    'positive expenses beside a negative transfer',
    ['Date;Type;Amount', '2027-01-05;Expense;12.50', '2027-01-06;Transfer;-500.00'],
    { expenseSign: 'unsigned' },
  ],
])('finds %s', (_, lines, expectedFormat) => {
  expect(guessFromLines(lines)).toMatchObject({ format: expectedFormat, question: null });
});

test('asks for dateOrder with a date whose readings differ', () => {
  const { question } = guessFromLines(['01/01/2026;4.20', '03/04/2026;4.20']);

  expect(question).toMatchObject({ field: 'dateOrder', exampleCell: '03/04/2026' });
});

test('asks for decimalMark when every separator precedes three digits', () => {
  const { question } = guessFromLines(['2027-01-05;800', '2027-01-06;1.500']);

  expect(question).toMatchObject({ field: 'decimalMark', exampleCell: '1.500' });
});

test('does not ask for an overridden field', () => {
  expect(guessFromLines(['03/04/2026;4.20'], { dateOrder: 'monthFirst' }).question).toBeNull();
});

test('guesses the sign and decimal mark from an overridden amount column', () => {
  const { format } = guessFromLines(['Date;Amount;Local', '2027-01-05;4.20;-3,90'], {
    amountColumn: 2,
  });

  expect(format).toMatchObject({ decimalMark: ',', expenseSign: 'minus' });
});
