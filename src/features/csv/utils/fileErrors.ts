import type { ErrorDescription } from '../../../types/errorDescription';

export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;

const DATE_FORMAT_ADVICE =
  'In a spreadsheet, format the dates like 2027-01-31, save the file, then choose it again.';

const DESCRIPTIONS = {
  tooLarge: {
    title: 'This file is over 20 MB',
    message: 'Export a shorter period, and import one file at a time.',
  },
  tooManyRows: {
    title: 'This file has over 200,000 rows',
    message: 'Export a shorter period, and import one file at a time.',
  },
  notCsv: {
    title: "This isn't a CSV file",
    message: 'Download it again as CSV, or open it in a spreadsheet and save it as “CSV UTF-8”.',
  },
  notUtf8: {
    title: "Some text can't be read",
    message: 'Open the file in a spreadsheet, save it as “CSV UTF-8”, then choose the new file.',
  },
  invalidQuotes: {
    title: 'A quotation mark is out of place',
    message: 'Add the missing " or remove the extra one, then choose the file again.',
  },
  serialDate: { title: 'The dates are saved as numbers', message: DATE_FORMAT_ADVICE },
  unknownMonthName: { title: "The months aren't in English", message: DATE_FORMAT_ADVICE },
  noTransactions: {
    title: 'No expenses found',
    message: 'The file needs a column of dates, like 2027-01-31, and one of amounts, like 12.50.',
  },
  unreadable: {
    title: "Couldn't read this file",
    message: "Check that it's downloaded to this phone, then try again.",
  },
} satisfies Record<string, ErrorDescription>;

export class CsvFileError extends Error {
  constructor(
    readonly code: keyof typeof DESCRIPTIONS,
    readonly rowNumber?: number,
  ) {
    super(`CSV file rejected with code ${code}`);
  }
}

export function describeFileError(error: unknown): ErrorDescription {
  if (!(error instanceof CsvFileError)) return DESCRIPTIONS.unreadable;
  const { title, message } = DESCRIPTIONS[error.code];
  return { title, message: error.rowNumber ? `See row ${error.rowNumber}. ${message}` : message };
}
