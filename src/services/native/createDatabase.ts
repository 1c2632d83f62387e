import { NitroSQLite, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { logError } from '../../utils/logError';
import type { Database, SqlExecutor, SqlValue } from '../Database';
import { DATA_DIRECTORY_NAME, prepareDataDirectory } from './fileSystem';

const DATABASE_NAME = 'cloverpace.db';

/** A native connection outlives a JavaScript reload, and would make the next `open` throw. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // No connection was open. The library offers no way to ask first.
  }
}

function createExecutor(queryRows: SqlExecutor['queryRows']): SqlExecutor {
  return {
    queryRows,
    async executeStatement(sql, parameters) {
      await queryRows(sql, parameters);
    },
  };
}

/**
 * Issues BEGIN and COMMIT itself. The library's `transaction` replaces a thrown error with one of
 * its own class, and leaves the transaction open after a failed COMMIT.
 */
export function createDatabase(): Database {
  const enqueueTask = createTaskQueue();
  let connection: NitroSQLiteConnection | null = null;

  async function openConnection(): Promise<void> {
    if (connection) {
      return;
    }
    await prepareDataDirectory();
    closeStaleConnection();
    connection = NitroSQLite.open({ name: DATABASE_NAME, location: DATA_DIRECTORY_NAME });
  }

  async function runSql<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    if (!connection) {
      throw new Error(`openConnection must resolve before running sql: ${sql}`);
    }
    const { rows } = await connection.executeAsync(sql, [...parameters]);
    return rows._array as Row[];
  }

  async function runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>) {
    let isFinished = false;
    const transaction = createExecutor(async (sql, parameters) => {
      if (isFinished) {
        throw new Error(`The transaction finished before running sql: ${sql}`);
      }
      return runSql(sql, parameters);
    });

    await runSql('BEGIN');
    try {
      const result = await operation(transaction);
      isFinished = true;
      await runSql('COMMIT');
      return result;
    } catch (error) {
      isFinished = true;
      // ROLLBACK fails if SQLite has already rolled back, as it can on a full disk.
      await runSql('ROLLBACK').catch(rollbackError => logError('ROLLBACK', rollbackError));
      throw error;
    }
  }

  return {
    ...createExecutor((sql, parameters) => enqueueTask(() => runSql(sql, parameters))),
    openConnection: () => enqueueTask(openConnection),
    runTransaction: operation => enqueueTask(() => runTransaction(operation)),
  };
}
