import type { Database as SqlJsConnection } from 'sql.js';
import type { Database, SqlExecutor, SqlValue } from '../../src/services/Database';
import { runStrictStatement, type SqlStatement } from './runStrictStatement';

const DEADLOCK_TIMEOUT_MS = 5_000;

// Captured at import, so that deadlock detection also works under fake timers.
const { setTimeout: setRealTimeout, clearTimeout: clearRealTimeout } = globalThis;

/** Real SQLite behind the same FIFO queue as the phone's driver, with fault injection. */
export class FakeDatabase implements Database {
  /** Applies to reads outside a transaction, and produces the loading and error states. */
  readMode: 'normal' | 'pending' | 'failing' = 'normal';
  /** Receives the statements of each commit, and delays its result until it resolves. */
  onCommit: (statements: SqlStatement[]) => Promise<void> = () => Promise.resolve();

  private queueTail: Promise<unknown> = Promise.resolve();
  private writeCountUntilFailure = Infinity;
  private shouldFailCommit = false;

  constructor(readonly connection: SqlJsConnection) {}

  /** Fails one write statement, after `skippedWriteCount` others have succeeded. */
  failNextWrite(skippedWriteCount = 0): void {
    this.writeCountUntilFailure = skippedWriteCount;
  }

  /** Fails the next transaction that writes, after all of its statements have run. */
  failNextCommit(): void {
    this.shouldFailCommit = true;
  }

  clearFailures(): void {
    this.writeCountUntilFailure = Infinity;
    this.shouldFailCommit = false;
  }

  async openConnection() {}

  async queryRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    if (this.readMode === 'pending') return new Promise(() => {});
    if (this.readMode === 'failing') throw new Error('disk I/O error');
    return this.enqueueTask(async () =>
      runStrictStatement<Row>(this.connection, { sql, parameters }),
    );
  }

  executeStatement(sql: string, parameters: readonly SqlValue[] = []): Promise<void> {
    return this.enqueueTask(async () => {
      this.runWrite({ sql, parameters });
      await this.onCommit([{ sql, parameters }]);
    });
  }

  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueTask(async () => {
      const statements: SqlStatement[] = [];
      let result: Result;
      this.connection.run('BEGIN');
      try {
        result = await this.runOperation(operation, statements);
        if (this.shouldFailCommit && statements.length > 0) this.throwInjectedFailure();
        this.connection.run('COMMIT');
      } catch (error) {
        this.connection.run('ROLLBACK');
        throw error;
      }
      if (statements.length > 0) await this.onCommit(statements);
      return result;
    });
  }

  /** Rejects where the phone would hang: when `operation` waits for a call that is queued behind it. */
  private runOperation<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
    statements: SqlStatement[],
  ): Promise<Result> {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    return new Promise<Result>((resolve, reject) => {
      const restartDeadlockTimeout = () => {
        clearRealTimeout(timeoutId);
        timeoutId = setRealTimeout(
          () => reject(new Error('Deadlock: operation must use its transaction, not the Database')),
          DEADLOCK_TIMEOUT_MS,
        );
      };
      restartDeadlockTimeout();
      operation({
        queryRows: async (sql, parameters = []) => {
          restartDeadlockTimeout();
          return runStrictStatement(this.connection, { sql, parameters });
        },
        executeStatement: async (sql, parameters = []) => {
          restartDeadlockTimeout();
          this.runWrite({ sql, parameters });
          statements.push({ sql, parameters });
        },
      }).then(resolve, reject);
    }).finally(() => clearRealTimeout(timeoutId));
  }

  private runWrite(statement: SqlStatement): void {
    if (this.writeCountUntilFailure === 0) this.throwInjectedFailure();
    this.writeCountUntilFailure -= 1;
    runStrictStatement(this.connection, statement);
  }

  private throwInjectedFailure(): never {
    this.clearFailures();
    throw new Error('disk I/O error');
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}
