import type {
  CsvColumns,
  CsvFormat,
  CsvRow,
  DateOrder,
  DecimalMark,
  FormatQuestion,
} from '../types';
import { findHighestScoring } from './findHighestScoring';
import { guessColumns, guessHeaderRowIndex, listColumnCells } from './guessColumns';
import { DECIMAL_MARKS, isAmountCell, parseCsvAmount } from './parseCsvAmount';
import { DATE_ORDERS, parseCsvDate } from './parseCsvDate';
import { isIncomeLabel, isTransferLabel } from './transactionLabels';

const SAMPLE_ROW_COUNT = 400;
/** A separator before exactly three digits can also be a group separator. */
const DECIMAL_MARK_PATTERN = /([.,])(\d{1,2}|\d{4,})(E[+-]\d+)?\D*$/i;

interface Guess<Value> {
  value: Value;
  /** Present if the file supports another value equally well. */
  ambiguity?: Omit<FormatQuestion, 'field'>;
}

/** Takes rows at even intervals, because the first rows of a sorted file cover only a few days. */
function selectSampleRows(rows: readonly CsvRow[]): CsvRow[] {
  const interval = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  return rows.filter((_, index) => index % interval === 0);
}

function guessDateOrder(cells: readonly string[]): Guess<DateOrder> {
  const countDates = (order: DateOrder) => cells.filter(cell => parseCsvDate(cell, order)).length;
  const value = findHighestScoring(DATE_ORDERS, countDates) ?? 'yearFirst';
  const dateCount = countDates(value);
  const candidates = DATE_ORDERS.filter(order => countDates(order) === dateCount);
  const exampleCell = cells.find(cell =>
    candidates.some(order => parseCsvDate(cell, order) !== parseCsvDate(cell, value)),
  );
  return exampleCell ? { value, ambiguity: { exampleCell, candidates } } : { value };
}

function guessDecimalMark(cells: readonly string[]): Guess<DecimalMark> {
  const amountCells = cells.filter(isAmountCell);
  const marks = amountCells.map(cell => DECIMAL_MARK_PATTERN.exec(cell)?.[1]);
  const value = findHighestScoring(
    DECIMAL_MARKS,
    decimalMark => marks.filter(mark => mark === decimalMark).length,
  );
  if (value) return { value };
  const exampleCell = amountCells.find(cell => /\d[.,]\d/.test(cell));
  return {
    value: '.',
    ambiguity: exampleCell ? { exampleCell, candidates: DECIMAL_MARKS } : undefined,
  };
}

function guessExpenseSign(rows: readonly CsvRow[], columns: CsvColumns, decimalMark: DecimalMark) {
  const spendingRows = rows.filter(row => {
    const typeCell = row.cells[columns.typeColumn] ?? '';
    return !isIncomeLabel(typeCell) && !isTransferLabel(typeCell);
  });
  const counts = { minus: 0, plus: 0, unsigned: 0 };
  for (const cell of listColumnCells(spendingRows, columns.amountColumn)) {
    const amount = parseCsvAmount(cell, decimalMark);
    if ('sign' in amount && amount.amountCents > 0) counts[amount.sign] += 1;
  }
  // Most rows are expenses, but a bank account has more income rows than a card has refunds.
  const isMinus =
    columns.incomeColumn < 0 ? counts.minus * 2 >= counts.unsigned : counts.minus > counts.unsigned;
  return isMinus ? 'minus' : 'unsigned';
}

/** Guesses each field that `overrides` lacks. Later guesses build on the overridden fields. */
export function guessFormat(
  rows: readonly CsvRow[],
  overrides: Partial<CsvFormat>,
): { format: CsvFormat; question: FormatQuestion | null } {
  const headerRowIndex = overrides.headerRowIndex ?? guessHeaderRowIndex(rows);
  const sampleRows = selectSampleRows(rows.slice(headerRowIndex + 1));
  const columns = { ...guessColumns(rows[headerRowIndex]?.cells ?? [], sampleRows), ...overrides };

  const guesses = {
    dateOrder: guessDateOrder(listColumnCells(sampleRows, columns.dateColumn)),
    decimalMark: guessDecimalMark(listColumnCells(sampleRows, columns.amountColumn)),
  };
  const decimalMark = overrides.decimalMark ?? guesses.decimalMark.value;
  const format: CsvFormat = {
    headerRowIndex,
    dateOrder: guesses.dateOrder.value,
    decimalMark,
    expenseSign: guessExpenseSign(sampleRows, columns, decimalMark),
    ...columns,
    ...overrides,
  };

  for (const field of ['dateOrder', 'decimalMark'] as const) {
    const { ambiguity } = guesses[field];
    if (ambiguity && !overrides[field]) return { format, question: { field, ...ambiguity } };
  }
  return { format, question: null };
}
