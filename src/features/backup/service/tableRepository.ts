import { queryRequiredRow } from '../../../database/queries';
import type { Database, SqlExecutor } from '../../../services/Database';
import type { PageBounds } from '../../../types/paging';
import type { RecordCounts, TableColumn, TableName, TableRow } from '../types';
import { EXPORTED_TABLE_NAMES, SUMMARY_TABLE_NAMES } from '../utils/exportFormat';

export function listColumns(executor: SqlExecutor, tableName: TableName): Promise<TableColumn[]> {
  return executor.queryRows('SELECT name, type FROM pragma_table_info(?)', [tableName]);
}

/** Reads in storage order. A restore must keep it, because lists break ties by rowid. */
export function listRows(
  executor: SqlExecutor,
  tableName: TableName,
  { limit, offset }: PageBounds,
): Promise<TableRow[]> {
  return executor.queryRows(`SELECT * FROM ${tableName} NOT INDEXED LIMIT ? OFFSET ?`, [
    limit,
    offset,
  ]);
}

export function countRows<Name extends TableName>(
  executor: SqlExecutor,
  tableNames: readonly Name[],
): Promise<Record<Name, number>> {
  const columns = tableNames.map(name => `(SELECT count(*) FROM ${name}) AS ${name}`);
  return queryRequiredRow(executor, `SELECT ${columns.join(', ')}`);
}

export function countRecords(executor: SqlExecutor): Promise<RecordCounts> {
  return countRows(executor, SUMMARY_TABLE_NAMES);
}

/** Unlike `countRecords`, it reads at most one row of each table. */
export async function hasStoredRecords(executor: SqlExecutor): Promise<boolean> {
  const conditions = SUMMARY_TABLE_NAMES.map(name => `EXISTS (SELECT 1 FROM ${name})`);
  const rows = await executor.queryRows(`SELECT 1 WHERE ${conditions.join(' OR ')}`);
  return rows.length > 0;
}

export async function deleteExportedRows(transaction: SqlExecutor): Promise<void> {
  for (const tableName of [...EXPORTED_TABLE_NAMES].reverse()) {
    await transaction.executeStatement(`DELETE FROM ${tableName}`);
  }
}

/** The log otherwise keeps deleted and rolled-back rows, and the storage that they took. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await database.queryRows('PRAGMA wal_checkpoint(TRUNCATE)');
}
