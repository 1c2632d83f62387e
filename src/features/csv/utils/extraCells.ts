import type { CsvFormat, CsvRow } from '../types';
import { isAmountCell } from './parseCsvAmount';

const WHOLE_AMOUNT_PATTERN = /^\D*\d+$/;

function getMedianCellCount(rows: readonly CsvRow[]): number {
  const cellCounts = rows.map(row => row.cells.length).sort((left, right) => left - right);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}

/** Returns a predicate for a row whose cells an unquoted delimiter, as in 1,250.00, has shifted. */
export function createExtraCellsCheck(
  rows: readonly CsvRow[],
  { headerRowIndex, amountColumn }: CsvFormat,
): (row: CsvRow) => boolean {
  const headerCellCount = rows[headerRowIndex]?.cells.length ?? Infinity;
  const medianCellCount = getMedianCellCount(rows.slice(Math.max(headerRowIndex, 0)));

  /** The header cannot reveal this if the row's last cell is empty, or if there is no header. */
  function hasSplitAmount({ cells }: CsvRow): boolean {
    return (
      cells.length > medianCellCount &&
      cells.length !== headerCellCount &&
      WHOLE_AMOUNT_PATTERN.test(cells[amountColumn] ?? '') &&
      isAmountCell(cells[amountColumn + 1] ?? '')
    );
  }

  return row => row.cells.slice(headerCellCount).some(Boolean) || hasSplitAmount(row);
}
