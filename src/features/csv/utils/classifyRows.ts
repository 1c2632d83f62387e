import type { LocalDate } from '../../../types/calendar';
import { truncateWithEllipsis } from '../../../utils/truncateWithEllipsis';
import { MAX_NOTE_LENGTH } from '../../ledger/utils/formSchemas';
import type { CsvFormat, CsvRow, ParsedExpense, SkippedRow } from '../types';
import { visitInBatches } from './batches';
import { createExtraCellsCheck } from './extraCells';
import { parseCsvAmount } from './parseCsvAmount';
import { findUnsupportedDateFormat, parseCsvDate } from './parseCsvDate';
import { isIncomeLabel, isTransferLabel } from './transactionLabels';

interface RowRules {
  format: CsvFormat;
  today: LocalDate;
  includesTransfers: boolean;
}

function readCell(row: CsvRow, columnIndex: number): string {
  return columnIndex < 0 ? '' : (row.cells[columnIndex] ?? '');
}

/** The note is not checked, nor a category without a payee, so this app's exports have no transfer. */
function isTransfer(row: CsvRow, format: CsvFormat): boolean {
  const payee = readCell(row, format.payeeColumn);
  return (
    isTransferLabel(readCell(row, format.typeColumn)) ||
    isTransferLabel(payee) ||
    (payee !== '' && isTransferLabel(readCell(row, format.categoryColumn)))
  );
}

function readNote(row: CsvRow, format: CsvFormat): string {
  // Banks pad the payee with spaces.
  const payee = readCell(row, format.payeeColumn).replace(/\s+/g, ' ').trim();
  const note = readCell(row, format.noteColumn);
  return payee && note && payee !== note ? `${payee} · ${note}` : payee || note;
}

function classifyRow(row: CsvRow, rules: RowRules): ParsedExpense | SkippedRow {
  const { format } = rules;
  const dateCell = readCell(row, format.dateColumn);
  const date = parseCsvDate(dateCell, format.dateOrder);
  if (!date && !/\d/.test(dateCell)) return { row, reason: 'noDate' };
  if (!date) return { row, reason: findUnsupportedDateFormat(dateCell) ?? 'invalidDate' };
  if (!rules.includesTransfers && isTransfer(row, format)) return { row, reason: 'transfer' };
  if (isIncomeLabel(readCell(row, format.typeColumn))) return { row, reason: 'income' };

  const amount = parseCsvAmount(readCell(row, format.amountColumn) || '0', format.decimalMark);
  if ('error' in amount || amount.amountCents === 0) {
    if (/[1-9]/.test(readCell(row, format.incomeColumn))) return { row, reason: 'income' };
    return { row, reason: 'error' in amount ? amount.error : 'noAmount' };
  }
  if (format.expenseSign !== 'any' && format.expenseSign !== amount.sign) {
    return { row, reason: 'income' };
  }
  if (date > rules.today) return { row, reason: 'futureDate' };

  const fullNote = readNote(row, format);
  const note = truncateWithEllipsis(fullNote, MAX_NOTE_LENGTH);
  return {
    row,
    date,
    amountCents: amount.amountCents,
    sourceCategoryName: readCell(row, format.categoryColumn),
    note,
    isNoteTruncated: note !== fullNote,
  };
}

/** Some banks continue a description in the next row, whose other cells are empty. */
async function mergeContinuationRows(rows: readonly CsvRow[], { payeeColumn }: CsvFormat) {
  const mergedRows: CsvRow[] = [];
  await visitInBatches(rows, row => {
    const lastRow = mergedRows.at(-1);
    const isContinuation = row.cells.every(
      (cell, columnIndex) => cell === '' || columnIndex === payeeColumn,
    );
    if (lastRow && isContinuation) {
      const cells = [...lastRow.cells];
      cells[payeeColumn] = `${readCell(lastRow, payeeColumn)} ${readCell(row, payeeColumn)}`;
      mergedRows[mergedRows.length - 1] = { ...lastRow, cells };
    } else {
      mergedRows.push(row);
    }
  });
  return mergedRows;
}

/** Turns each of the `rows` below the header row into an expense or a reason to skip it. */
export async function classifyRows(rows: readonly CsvRow[], rules: RowRules) {
  const { headerRowIndex } = rules.format;
  const hasExtraCells = createExtraCellsCheck(rows, rules.format);
  const dataRows = await mergeContinuationRows(rows.slice(headerRowIndex + 1), rules.format);

  const results: (ParsedExpense | SkippedRow)[] = [];
  await visitInBatches(dataRows, row => {
    results.push(hasExtraCells(row) ? { row, reason: 'extraCells' } : classifyRow(row, rules));
  });
  return results;
}
