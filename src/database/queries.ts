import type { SqlExecutor, SqlValue } from '../services/Database';

/** 500 rows of up to 65 columns stay below SQLite's limit of 32,766 parameters per statement. */
const INSERT_BATCH_ROW_COUNT = 500;

export async function queryOptionalRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row | null> {
  const [row] = await executor.queryRows<Row>(sql, parameters);
  return row ?? null;
}

export async function queryRequiredRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(executor, sql, parameters);
  if (row === null) {
    throw new Error(`Expected one row, received none, for sql: ${sql}`);
  }
  return row;
}

/** Returns `?, ?, ?` for a `parameterCount` of 3. */
export function createPlaceholders(parameterCount: number): string {
  return new Array(parameterCount).fill('?').join(', ');
}

/**
 * Inserts `rows` in batches. The keys of the first row name the columns. Those keys and
 * `tableName` are interpolated into the SQL, so they must never come from user input.
 */
export async function insertRows<Row extends Record<keyof Row, SqlValue>>(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Row[],
): Promise<void> {
  const columnNames = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  const rowPlaceholders = `(${createPlaceholders(columnNames.length)})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_ROW_COUNT) {
    const batch = rows.slice(startIndex, startIndex + INSERT_BATCH_ROW_COUNT);
    await executor.executeStatement(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap(row => columnNames.map(columnName => row[columnName])),
    );
  }
}
