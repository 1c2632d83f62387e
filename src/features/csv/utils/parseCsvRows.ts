import { parse, type Parser, type ParseResult } from 'papaparse';
import type { CsvRow } from '../types';
import { exceedsRowLimit } from './exceedsRowLimit';
import { CsvFileError } from './fileErrors';
import { findHighestScoring } from './findHighestScoring';
import { unescapeFormula } from './formulaEscaping';
import { isTransactionRow } from './guessColumns';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 128 * 1024;
const SAMPLE_ROW_COUNT = 200;

function normalizeCell(cell: string): string {
  return unescapeFormula(cell.trim());
}

/** Papa Parse's own guess compares cell counts, which title rows and decimal commas distort. */
function guessDialect(text: string) {
  const firstChunk = text.slice(0, CHUNK_LENGTH);
  // Splitting at LF also reads CRLF and mixed line endings, because cells are trimmed.
  const newline = parse(firstChunk, { preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
  const config = { newline, preview: SAMPLE_ROW_COUNT, transform: normalizeCell } as const;
  const delimiter = findHighestScoring(DELIMITERS, candidate => {
    const { data } = parse<string[]>(firstChunk, { ...config, delimiter: candidate });
    return data.filter(isTransactionRow).length;
  });
  if (!delimiter) throw new CsvFileError('noTransactions');
  return { delimiter, newline } as const;
}

/** Yields to the event loop after each chunk of `text`. Rejects with a `CsvFileError`. */
export async function parseCsvRows(text: string): Promise<CsvRow[]> {
  const dialect = guessDialect(text);
  if (exceedsRowLimit(text, dialect.newline)) throw new CsvFileError('tooManyRows');

  const rows: CsvRow[] = [];
  let nextRowNumber = 1;

  function appendRows({ data, errors }: ParseResult<string[]>): CsvFileError | null {
    // An error beyond data is in an incomplete row, which the next chunk parses again.
    const errorIndex = errors[0]?.row ?? data.length;
    if (errorIndex < data.length) {
      return new CsvFileError('invalidQuotes', nextRowNumber + errorIndex);
    }
    for (const cells of data) {
      if (cells.some(Boolean)) rows.push({ rowNumber: nextRowNumber, cells });
      nextRowNumber += 1;
    }
    return null;
  }

  return new Promise((resolve, reject) => {
    parse<string[]>(text, {
      ...dialect,
      transform: normalizeCell,
      chunkSize: CHUNK_LENGTH,
      chunk: (result: ParseResult<string[]>, parser: Parser) => {
        const error = appendRows(result);
        if (error) {
          reject(error);
          parser.abort();
        } else if (text.length > CHUNK_LENGTH) {
          parser.pause();
          setTimeout(() => parser.resume(), 0);
        }
      },
      complete: () => resolve(rows),
    });
  });
}
