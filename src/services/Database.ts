export type SqlValue = string | number | null;

/** Runs one SQL statement per call, with exactly one positional parameter per `?`. */
export interface SqlExecutor {
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  executeStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

/** One SQLite connection. Statements and transactions share a FIFO queue. */
export interface Database extends SqlExecutor {
  /** Opens the connection without setting any pragma. Does nothing if it is already open. */
  openConnection(): Promise<void>;
  /**
   * Commits if `operation` resolves; otherwise rolls back and rethrows the same error.
   * `operation` must use only `transaction`: a call on this `Database` would deadlock the queue.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
