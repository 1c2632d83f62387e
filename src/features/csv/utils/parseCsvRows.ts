import { parse, type Parser, type ParseResult } from 'papaparse';
import type { CsvRow } from '../types';
import { exceedsRowLimit } from './exceedsRowLimit';
import { CsvFileError } from './fileErrors';
import { guessDialect } from './guessDialect';

const CHUNK_LENGTH = 128 * 1024;

/** Yields to the event loop after each chunk of `text`. Rejects with a `CsvFileError`. */
export async function parseCsvRows(text: string): Promise<CsvRow[]> {
  const dialect = guessDialect(text.slice(0, CHUNK_LENGTH));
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
