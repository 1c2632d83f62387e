import { fileSystemModule } from '../../../../dev/testing/nativeModules/fileSystemModule';
import { executeNativeSql, sqliteModule } from '../../../../dev/testing/nativeModules/sqliteModule';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import type { SqlExecutor } from '../../Database';
import { createDatabase } from '../createDatabase';
import { fileSystem } from '../fileSystem';

const openSpy = jest.spyOn(NitroSQLite, 'open');

afterEach(() => {
  openSpy.mock.results.forEach(result => result.type === 'return' && result.value.close());
  openSpy.mockClear();
});

async function createNotesDatabase() {
  const database = createDatabase();
  await database.openConnection();
  await database.executeStatement('CREATE TABLE notes (text TEXT)');
  return database;
}

function insertNote(executor: SqlExecutor, text: string) {
  return executor.executeStatement('INSERT INTO notes VALUES (?)', [text]);
}

function listNotes(executor: SqlExecutor) {
  return executor.queryRows('SELECT text FROM notes');
}

describe('openConnection', () => {
  it('opens the database once, in the data directory', async () => {
    const database = createDatabase();

    await Promise.all([database.openConnection(), database.openConnection()]);

    expect(sqliteModule.open.mock.calls).toEqual([['cloverpace.db', 'data']]);
  });

  it('excludes the data directory from backups', async () => {
    await createDatabase().openConnection();

    expect(fileSystemModule.mkdir).toHaveBeenCalledWith(fileSystem.dataDirectory, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('opens nothing if the exclusion fails', async () => {
    fileSystemModule.mkdir.mockRejectedValue(new Error('No space left on device'));

    await expect(createDatabase().openConnection()).rejects.toThrow('No space left on device');
    expect(sqliteModule.open).not.toHaveBeenCalled();
  });

  it('can be retried after a failure', async () => {
    const database = createDatabase();
    sqliteModule.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(database.openConnection()).rejects.toThrow('unable to open database file');

    await database.openConnection();

    expect(await database.queryRows('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  it('replaces the native connection that a JavaScript reload left open', async () => {
    sqliteModule.open('cloverpace.db');

    await expect(createDatabase().openConnection()).resolves.toBeUndefined();
  });
});

describe('queryRows', () => {
  it('binds positional parameters', async () => {
    const database = await createNotesDatabase();

    const rows = await database.queryRows('SELECT ? AS a, ? AS b, ? AS c', ["it's", 36.6, null]);

    expect(rows).toEqual([{ a: "it's", b: 36.6, c: null }]);
  });

  it('rejects before the connection is open', async () => {
    await expect(createDatabase().queryRows('SELECT 1')).rejects.toThrow('openConnection must');
  });
});

describe('runTransaction', () => {
  it('commits and resolves with the result of the operation', async () => {
    const database = await createNotesDatabase();

    const result = await database.runTransaction(async transaction => {
      await insertNote(transaction, 'committed');
      return 7;
    });

    expect(result).toBe(7);
    expect(await listNotes(database)).toEqual([{ text: 'committed' }]);
  });

  it('rolls back and rethrows the same error object', async () => {
    const database = await createNotesDatabase();
    const error = new RangeError('amountCents must be positive');

    const result = database.runTransaction(async transaction => {
      await insertNote(transaction, 'rolled back');
      throw error;
    });

    await expect(result).rejects.toBe(error);
    expect(await listNotes(database)).toEqual([]);
  });

  it('runs the next transaction after a failed COMMIT', async () => {
    const database = await createNotesDatabase();
    const failedResult = database.runTransaction(async transaction => {
      await insertNote(transaction, 'rolled back');
      sqliteModule.executeAsync.mockRejectedValueOnce(new Error('disk I/O error'));
    });
    await expect(failedResult).rejects.toThrow('disk I/O error');

    await database.runTransaction(transaction => insertNote(transaction, 'committed'));

    expect(await listNotes(database)).toEqual([{ text: 'committed' }]);
  });

  it('keeps the original error when SQLite has already rolled back', async () => {
    const database = await createNotesDatabase();

    const result = database.runTransaction(async () => {
      await executeNativeSql('cloverpace.db', 'ROLLBACK');
      throw new Error('database or disk is full');
    });

    await expect(result).rejects.toThrow('database or disk is full');
  });

  it('keeps a concurrent statement out of the transaction', async () => {
    const database = await createNotesDatabase();

    await Promise.allSettled([
      database.runTransaction(async transaction => {
        await insertNote(transaction, 'rolled back');
        throw new Error('Operation failed');
      }),
      insertNote(database, 'concurrent'),
    ]);

    expect(await listNotes(database)).toEqual([{ text: 'concurrent' }]);
  });

  it('rejects a statement on a finished transaction', async () => {
    const database = await createNotesDatabase();
    const finishedTransaction = await database.runTransaction(async transaction => transaction);

    await expect(insertNote(finishedTransaction, 'late')).rejects.toThrow('transaction finished');
  });
});
