import type { DateRange, LocalDate } from '../../types/calendar';
import type { Category, CategoryDraft } from '../ledger/types';

export interface CsvRow {
  /** The number that a spreadsheet shows: it starts at 1 and counts empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvFile {
  name: string;
  /** Excludes empty rows. */
  rows: CsvRow[];
}

export type DateOrder = 'yearFirst' | 'dayFirst' | 'monthFirst';
export type DecimalMark = '.' | ',';
export type AmountSign = 'minus' | 'plus' | 'unsigned';

/** Each value is an index in `CsvRow.cells`, or -1 if the file has no such column. */
export interface CsvColumns {
  dateColumn: number;
  amountColumn: number;
  incomeColumn: number;
  typeColumn: number;
  categoryColumn: number;
  payeeColumn: number;
  noteColumn: number;
}

export interface CsvFormat extends CsvColumns {
  /** An index in `CsvFile.rows`, or -1 if the file has no header row. */
  headerRowIndex: number;
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  expenseSign: Exclude<AmountSign, 'plus'> | 'any';
}

/** A field that the file leaves ambiguous, with a cell that shows the ambiguity. */
export interface FormatQuestion {
  field: 'dateOrder' | 'decimalMark';
  exampleCell: string;
  /** The values that fit the whole file equally well. */
  candidates: readonly (DateOrder | DecimalMark)[];
}

export interface ImportOptions {
  formatOverrides: Partial<CsvFormat>;
  /** Maps `CategoryMapping.sourceName` to the name of the category that the user chose. */
  categoryOverrides: ReadonlyMap<string, string>;
  includesRecorded: boolean;
  includesTransfers: boolean;
}

export interface ParsedExpense {
  row: CsvRow;
  date: LocalDate;
  amountCents: number;
  sourceCategoryName: string;
  note: string;
  isNoteTruncated: boolean;
}

export type UnsupportedDateFormat = 'serialDate' | 'unknownMonthName';

export type SkipReason =
  | 'income'
  | 'transfer'
  | 'noDate'
  | 'invalidDate'
  | UnsupportedDateFormat
  | 'futureDate'
  | 'noAmount'
  | 'notANumber'
  | 'tooManyDecimals'
  | 'tooLarge'
  | 'extraCells'
  | 'recorded';

export interface SkippedRow {
  row: CsvRow;
  reason: SkipReason;
}

export interface CategoryMapping {
  /** The category as the file spells it. It is empty for rows without one. */
  sourceName: string;
  expenseCount: number;
  category: CategoryDraft;
  isNew: boolean;
}

/** What importing `file` with `options` would do. */
export interface ImportPlan {
  file: CsvFile;
  options: ImportOptions;
  format: CsvFormat;
  /** The plan must not be imported until this is `null`. */
  question: FormatQuestion | null;
  expenses: ParsedExpense[];
  totalCents: number;
  /** `null` if `expenses` is empty. */
  dateRange: DateRange | null;
  skippedRows: SkippedRow[];
  categoryMappings: CategoryMapping[];
  /** The existing categories, archived ones included. */
  categories: Category[];
}
