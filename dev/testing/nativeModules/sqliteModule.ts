import initSqlJs, { type Database, type SqlValue } from 'sql.js';
import { createMethodStub, installHybridObject } from './installNativeModule';

let connection: Promise<Database> | null = null;
let databaseFile: Uint8Array | null = null;

beforeEach(() => {
  connection = null;
  databaseFile = null;
});

/** Sets the file that the next `open` finds. By default there is none. */
export function setDatabaseFile(bytes: Uint8Array): void {
  databaseFile = bytes;
}

/** Runs `sql` on real SQLite and replies like the native module. */
export async function executeNativeSql(name: string, sql: string, parameters: SqlValue[] = []) {
  if (!connection) {
    throw new Error(`Database ${name} is not open`);
  }
  const statement = (await connection).prepare(sql, parameters);
  try {
    const results = [];
    while (statement.step()) {
      results.push(statement.getAsObject());
    }
    return { results, rowsAffected: 0 };
  } finally {
    statement.free();
  }
}

installHybridObject('NitroSQLiteOnLoad', { init: jest.fn() });

export const sqliteModule = installHybridObject('NitroSQLite', {
  open: createMethodStub((name: string) => {
    if (connection) {
      throw new Error(`Database ${name} is already open`);
    }
    connection = initSqlJs().then(sqlJs => new sqlJs.Database(databaseFile));
  }),
  close(name: string) {
    if (!connection) {
      throw new Error(`Database ${name} is not open`);
    }
    connection = null;
  },
  executeAsync: createMethodStub(executeNativeSql),
});
