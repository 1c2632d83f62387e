import { insertRows } from '../../../database/queries';
import type { ProgressListener } from '../../../services/Archiver';
import type { SqlExecutor } from '../../../services/Database';
import { sumNumbers } from '../../../utils/sumNumbers';
import { normalizeSearchText } from '../../ledger/utils/normalizeSearchText';
import type { RowsByTable, TableName, TableRow } from '../types';
import { EXPORTED_TABLE_NAMES } from '../utils/exportFormat';
import { InvalidRowError, type RowLocation } from '../utils/restoreErrors';
import { classifyInsertError, findViolatedColumnName, parseRow } from '../utils/rowValidation';
import { deleteExportedRows, listColumns } from './tableRepository';

/** At most what `insertRows` sends in one statement, so that a rejected batch inserts no row. */
const BATCH_ROW_COUNT = 500;

/** The file's `searchText` is stale if its `note` was edited. */
function updateSearchText(expense: TableRow): void {
  expense.searchText = normalizeSearchText(String(expense.note));
}

async function insertRow(transaction: SqlExecutor, row: TableRow, location: RowLocation) {
  try {
    await insertRows(transaction, location.tableName, [row]);
  } catch (error) {
    const errorCode = classifyInsertError(error);
    if (errorCode === null) throw error;
    throw new InvalidRowError(errorCode, location, findViolatedColumnName(error, row));
  }
}

async function insertBatch(
  transaction: SqlExecutor,
  tableName: TableName,
  rows: TableRow[],
  startIndex: number,
): Promise<void> {
  try {
    await insertRows(transaction, tableName, rows);
  } catch (error) {
    if (classifyInsertError(error) === null) throw error;
    // SQLite does not say which row it rejected.
    for (const [offset, row] of rows.entries()) {
      await insertRow(transaction, row, { tableName, rowIndex: startIndex + offset });
    }
  }
}

/**
 * Replaces the rows of every exported table with `tables`. The schema's constraints validate them:
 * the first violation rejects with an `InvalidRowError`.
 */
export async function replaceTables(
  transaction: SqlExecutor,
  tables: RowsByTable,
  onProgress: ProgressListener,
): Promise<void> {
  const totalRowCount = sumNumbers(Object.values(tables).map(values => values.length));
  let insertedRowCount = 0;

  await deleteExportedRows(transaction);
  for (const tableName of EXPORTED_TABLE_NAMES) {
    const columns = await listColumns(transaction, tableName);
    const values = tables[tableName];
    for (let startIndex = 0; startIndex < values.length; startIndex += BATCH_ROW_COUNT) {
      const rows = values
        .slice(startIndex, startIndex + BATCH_ROW_COUNT)
        .map((value, offset) =>
          parseRow(value, columns, { tableName, rowIndex: startIndex + offset }),
        );
      if (tableName === 'expenses') rows.forEach(updateSearchText);
      await insertBatch(transaction, tableName, rows, startIndex);
      insertedRowCount += rows.length;
      onProgress(insertedRowCount / totalRowCount);
    }
  }
}
