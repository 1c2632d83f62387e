import type { Choice } from '../../../types/choice';
import { formatDate } from '../../../utils/dateFormats';
import { truncateWithEllipsis } from '../../../utils/truncateWithEllipsis';
import type {
  CsvFormat,
  DateOrder,
  DecimalMark,
  FormatQuestion,
  ImportPlan,
  SkippedRow,
} from '../types';
import { HEADER_SEARCH_ROW_COUNT, listColumnCells, listColumnIndexes } from './guessColumns';
import { parseCsvDate } from './parseCsvDate';

type FormatChoice = Choice<CsvFormat[keyof CsvFormat]>;

const MAX_EXCERPT_LENGTH = 90;

export const FIELD_TITLES: Record<keyof CsvFormat, string> = {
  headerRowIndex: 'Header row',
  dateOrder: 'Date format',
  decimalMark: 'Decimal mark',
  expenseSign: 'Expenses are',
  dateColumn: 'Date',
  amountColumn: 'Amount',
  payeeColumn: 'Description',
  noteColumn: 'Note',
  categoryColumn: 'Category',
  incomeColumn: 'Money in',
  typeColumn: 'Type',
};

const NONE_CHOICE = { value: -1, label: 'None' };

const DATE_ORDER_CHOICES = [
  { value: 'dayFirst', label: 'Day first', detail: '31/01/2027' },
  { value: 'monthFirst', label: 'Month first', detail: '01/31/2027' },
  { value: 'yearFirst', label: 'Year first', detail: '2027-01-31' },
] as const;

const DECIMAL_MARK_CHOICES = [
  { value: '.', label: 'Point', detail: '1,234.50' },
  { value: ',', label: 'Comma', detail: '1.234,50' },
] as const;

const SIGN_CHOICES = [
  { value: 'minus', label: 'Negative', detail: '−12.50 or (12.50). The rest is income.' },
  { value: 'unsigned', label: 'Positive', detail: '12.50. Amounts with + or − are income.' },
  { value: 'any', label: 'All amounts', detail: 'The sign makes no difference.' },
] as const;

export function formatExcerpt(cells: readonly string[]): string {
  const text = cells.filter(Boolean).join(' · ').replace(/\s+/g, ' ');
  return truncateWithEllipsis(text, MAX_EXCERPT_LENGTH);
}

/** Shows the cells that identify a transaction, which account numbers would otherwise displace. */
export function formatSkippedRow(
  { row: { cells }, reason }: SkippedRow,
  format: CsvFormat,
): string {
  const { dateColumn, amountColumn, incomeColumn, payeeColumn, noteColumn } = format;
  const columnIndexes = [dateColumn, amountColumn, incomeColumn, payeeColumn, noteColumn];
  const excerpt = formatExcerpt(columnIndexes.map(index => cells[index] ?? ''));
  // Extra cells shift the columns, so only the whole row shows the fault.
  return excerpt && reason !== 'extraCells' ? excerpt : formatExcerpt(cells);
}

export function listFormatChoices(
  { file, format }: ImportPlan,
  field: keyof CsvFormat,
): readonly FormatChoice[] {
  if (field === 'dateOrder') return DATE_ORDER_CHOICES;
  if (field === 'decimalMark') return DECIMAL_MARK_CHOICES;
  if (field === 'expenseSign') return SIGN_CHOICES;
  if (field === 'headerRowIndex') {
    const rowChoices = file.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => ({
      value: index,
      label: `Row ${row.rowNumber}`,
      detail: formatExcerpt(row.cells),
    }));
    return [NONE_CHOICE, ...rowChoices];
  }

  const firstRows = file.rows.slice(0, HEADER_SEARCH_ROW_COUNT * 2);
  const headerCells = firstRows[format.headerRowIndex]?.cells ?? [];
  const dataRows = firstRows.slice(format.headerRowIndex + 1);
  const columnChoices = listColumnIndexes(firstRows).map(index => ({
    value: index,
    label: formatExcerpt([headerCells[index] || `Column ${index + 1}`]),
    detail: formatExcerpt(listColumnCells(dataRows, index).slice(0, 2)),
  }));
  const isRequired = field === 'dateColumn' || field === 'amountColumn';
  return isRequired ? columnChoices : [NONE_CHOICE, ...columnChoices];
}

/** A date's answers are its valid readings, such as "3 April 2026" and "4 March 2026". */
export function listAnswers({
  field,
  exampleCell,
  candidates,
}: FormatQuestion): readonly Choice<DateOrder | DecimalMark>[] {
  if (field === 'decimalMark') return DECIMAL_MARK_CHOICES;
  return DATE_ORDER_CHOICES.flatMap(({ value, label }) => {
    const date = candidates.includes(value) && parseCsvDate(exampleCell, value);
    return date ? { value, label: formatDate(date, 'd MMMM yyyy'), detail: label } : [];
  });
}
