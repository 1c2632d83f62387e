import { normalizeSearchText } from '../../ledger/utils/normalizeSearchText';
import type { CsvColumns, CsvRow } from '../types';
import { findHighestScoring } from './findHighestScoring';
import { isAmountCell } from './parseCsvAmount';
import { isDateCell } from './parseCsvDate';
import { isIncomeLabel, isTransferLabel } from './transactionLabels';

/** The header row must be among this many rows at the start of a file. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 100;

/** Patterns for normalized header cells, from the most specific to the least. */
const HEADER_PATTERNS = {
  date: [/^(transaction |purchase )?date$/, /date|datum|^data|fecha|buchungstag/],
  amount: [
    /^amount$/,
    /debit|outflow|withdraw|\bout\b|expense|spent|^soll|ausgabe/,
    /amount|betrag|montant|importe|importo|bedrag|belopp|kwota/,
    /cost|price|total|^sum|^value|^valor/,
  ],
  income: [
    /^(?!.*(debit|expense|card)).*(credit|inflow|deposit|\bin$|(paid|money) in|income|haben)/,
  ],
  type: [/^(?!.*(payment|card|account)).*(typ|kind|direction|income|credit|\bcr\b|af bij)/, /^$/],
  category: [/^category( name)?$/, /\b[ck]ategor/],
  payee: [
    /payee|merchant|vendor|counter ?party|empfanger|begue?nstigter|odbiorca/,
    /descri|^title|^name|^item|narrative|libelle|concepto|beschreibung|omschrijving/,
  ],
  note: [/^not(e|a|iz)|memo|comment|remark|verwendungszweck/],
};

interface Column {
  index: number;
  header: string;
  /** Excludes empty cells. */
  cells: string[];
  dateCount: number;
  amountCount: number;
}

function isDateOrAmount(cell: string): boolean {
  return isDateCell(cell) || isAmountCell(cell);
}

export function isTransactionRow(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex(isDateCell);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isAmountCell(cell));
}

export function listColumnCells(rows: readonly CsvRow[], columnIndex: number): string[] {
  return rows.map(row => row.cells[columnIndex] ?? '').filter(Boolean);
}

export function listColumnIndexes(rows: readonly CsvRow[]): number[] {
  const columnCount = Math.max(0, ...rows.map(row => row.cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => index);
}

function normalizeHeader(cell: string): string {
  return normalizeSearchText(cell).replace(/[\s_]+/g, ' ');
}

/** Counts the kinds of column that `cells` name. A single name can be a title, so it counts as 0. */
function countKnownHeaders(cells: readonly string[]): number {
  const headers = cells.filter(Boolean).map(normalizeHeader);
  const knownCount = Object.values(HEADER_PATTERNS).filter(patterns =>
    patterns.some(pattern => headers.some(header => pattern.test(header))),
  ).length;
  return Math.min(knownCount, headers.length) > 1 ? knownCount : 0;
}

/** Prefers the row with the most known names, then the last text row before the transactions. */
export function guessHeaderRowIndex(rows: readonly CsvRow[]): number {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => row.cells);
  const isTextRow = (cells: string[]) =>
    cells.filter(Boolean).length > 1 && !cells.some(isDateOrAmount);
  // A balance above the header can look like a transaction, and a footer can look like a header.
  const transactionIndexes = firstRows.flatMap((cells, index) =>
    isTransactionRow(cells) ? index : [],
  );
  const medianIndex = transactionIndexes[Math.floor(transactionIndexes.length / 2)];
  const header =
    findHighestScoring(firstRows.slice(0, medianIndex).filter(isTextRow), countKnownHeaders) ??
    firstRows
      .slice(0, transactionIndexes[0] ?? 0)
      .filter(isTextRow)
      .at(-1);
  return header ? firstRows.indexOf(header) : -1;
}

/** Guesses each column by its header cell, or else by its cells in `sampleRows`. */
export function guessColumns(
  headerCells: readonly string[],
  sampleRows: readonly CsvRow[],
): CsvColumns {
  let freeColumns = listColumnIndexes(sampleRows).map<Column>(index => {
    const cells = listColumnCells(sampleRows, index);
    return {
      index,
      header: normalizeHeader(headerCells[index] ?? ''),
      cells,
      dateCount: cells.filter(isDateCell).length,
      amountCount: cells.filter(isAmountCell).length,
    };
  });

  function findByHeader(kind: keyof typeof HEADER_PATTERNS, columns = freeColumns) {
    return HEADER_PATTERNS[kind]
      .map(pattern => columns.find(column => pattern.test(column.header)))
      .find(Boolean);
  }

  function assignColumn(column: Column | undefined): number {
    freeColumns = freeColumns.filter(freeColumn => freeColumn !== column);
    return column?.index ?? -1;
  }

  const dateColumns = freeColumns.filter(column => column.dateCount > 0);
  const dateColumn = assignColumn(
    findByHeader('date', dateColumns) ??
      findHighestScoring(dateColumns, column => column.dateCount),
  );

  const isTextColumn = (column: Column) => column.amountCount * 2 < column.cells.length;
  const nonTextColumns = freeColumns.filter(column => !isTextColumn(column));
  const incomeColumn = assignColumn(findByHeader('income', nonTextColumns));

  const numberColumns = freeColumns.filter(
    column => column.amountCount > 0 && !isTextColumn(column),
  );
  const amountColumn = assignColumn(
    findByHeader('amount', numberColumns) ??
      findByHeader('amount') ??
      numberColumns.find(column => column.cells.some(cell => /[.,]/.test(cell))) ??
      numberColumns[0],
  );

  const labelColumns = freeColumns.filter(column =>
    column.cells.some(cell => isIncomeLabel(cell) || (column.header && isTransferLabel(cell))),
  );
  const typeColumn = assignColumn(findByHeader('type', labelColumns));
  const categoryColumn = assignColumn(findByHeader('category'));
  const noteColumn = assignColumn(findByHeader('note'));

  const textColumns =
    noteColumn < 0
      ? freeColumns.filter(column => isTextColumn(column) && column.dateCount === 0)
      : [];
  const payeeColumn = assignColumn(
    findByHeader('payee') ??
      findHighestScoring(textColumns, column => [...new Set(column.cells)].join('').length),
  );
  return {
    dateColumn,
    amountColumn,
    incomeColumn,
    typeColumn,
    categoryColumn,
    payeeColumn,
    noteColumn,
  };
}
