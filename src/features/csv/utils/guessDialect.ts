import { parse } from 'papaparse';
import { CsvFileError } from './fileErrors';
import { findHighestScoring } from './findHighestScoring';
import { unescapeFormula } from './formulaEscaping';
import { isTransactionRow } from './guessColumns';
import { isAmountCell } from './parseCsvAmount';
import { findUnsupportedDateFormat } from './parseCsvDate';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 200;

function normalizeCell(cell: string): string {
  return unescapeFormula(cell.trim());
}

/** Lists the `rows` that would be transactions if their date were in a supported format. */
function listUnsupportedRows(rows: readonly string[][]) {
  return rows.flatMap((cells, rowIndex) => {
    const dateFormat = cells.map(findUnsupportedDateFormat).find(Boolean);
    if (!dateFormat || isTransactionRow(cells)) return [];
    // A serial date also reads as an amount.
    const hasAmount = cells.some(cell => isAmountCell(cell) && !findUnsupportedDateFormat(cell));
    return hasAmount ? { dateFormat, rowNumber: rowIndex + 1 } : [];
  });
}

/**
 * Returns the Papa Parse options that find the most transactions in `sampleText`, or throws a
 * `CsvFileError`. Papa Parse's own guess compares cell counts, which title rows and decimal commas
 * distort.
 */
export function guessDialect(sampleText: string) {
  // Splitting at LF also reads CRLF and mixed line endings, because cells are trimmed.
  const newline = parse(sampleText, { preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
  const candidates = DELIMITERS.map(delimiter => {
    const dialect = { delimiter, newline, transform: normalizeCell } as const;
    const { data: rows } = parse<string[]>(sampleText, { ...dialect, preview: SAMPLE_ROW_COUNT });
    const transactionCount = rows.filter(isTransactionRow).length;
    return { dialect, transactionCount, unsupportedRows: listUnsupportedRows(rows) };
  });
  const bestCandidate = findHighestScoring(
    candidates,
    candidate => candidate.transactionCount + candidate.unsupportedRows.length,
  );
  if (!bestCandidate) throw new CsvFileError('noTransactions');

  const { dialect, transactionCount, unsupportedRows } = bestCandidate;
  const [unsupportedRow] = unsupportedRows;
  // A dated balance above the header must not make a file of unsupported dates look readable.
  if (unsupportedRow && unsupportedRows.length > transactionCount) {
    throw new CsvFileError(unsupportedRow.dateFormat, unsupportedRow.rowNumber);
  }
  return dialect;
}
