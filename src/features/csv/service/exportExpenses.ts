import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import type { SqlExecutor } from '../../../services/Database';
import type { Region } from '../../../services/Region';
import type { Services } from '../../../services/Services';
import { getCurrentDate } from '../../../utils/dates';
import { removeNulCharacters } from '../../../utils/text';
import { formatAmountInput } from '../../ledger/utils/formSchemas';
import { FORMULA_PATTERN } from '../utils/formulaEscaping';
import { listExportPage } from './csvRepository';

const HEADER_CELLS = ['Date', 'Amount', 'Category', 'Note'];
const QUOTED_COLUMNS = [false, false, true, true];
const NEWLINE = '\r\n';

/** Resolves with `null` if there are no expenses. */
async function createCsvText(executor: SqlExecutor, region: Region): Promise<string | null> {
  let page = await listExportPage(executor);
  if (page.length === 0) return null;

  // Spreadsheets expect semicolons where the comma is the decimal mark, and a BOM on UTF-8.
  const delimiter = region.decimalSeparator === ',' ? ';' : ',';
  const config = {
    delimiter,
    newline: NEWLINE,
    quotes: QUOTED_COLUMNS,
    escapeFormulae: FORMULA_PATTERN,
  };
  let text = BYTE_ORDER_MARK + HEADER_CELLS.join(delimiter) + NEWLINE;
  // The Arabic decimal separator becomes a point, which spreadsheets and the import can read.
  const amountRegion = { ...region, decimalSeparator: delimiter === ';' ? ',' : '.' };

  while (page.length > 0) {
    const rows = page.map(({ date, amountCents, categoryName, note }) => [
      date,
      formatAmountInput(amountCents, amountRegion),
      removeNulCharacters(categoryName),
      removeNulCharacters(note),
    ]);
    text += unparse(rows, config) + NEWLINE;
    page = await listExportPage(executor, page.at(-1));
  }
  return text;
}

export async function exportExpenses({
  clock,
  database,
  fileSharing,
  fileSystem,
  region,
}: Services): Promise<'shared' | 'cancelled' | 'empty'> {
  const text = await database.runTransaction(transaction => createCsvText(transaction, region));
  if (text === null) return 'empty';

  // The next launch removes the file, because Android's share target reads it after shareFile resolves.
  const path = `${fileSystem.cacheDirectory}/cloverpace-expenses-${getCurrentDate(clock)}.csv`;
  await fileSystem.writeText(path, text);
  return fileSharing.shareFile(path, 'text/csv');
}
