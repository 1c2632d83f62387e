import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqlStatement } from '../fakes/runStrictStatement';

const SNAPSHOT_KEY = 'database';
const LOG_KEY_PREFIX = 'commit:';
/** Keeps the log well inside localStorage's quota of about five million characters. */
const MAX_LOG_LENGTH = 1_000_000;

interface Snapshot {
  bytes: Uint8Array;
  commitCount: number;
}

/**
 * Opens the preview's database: a snapshot in IndexedDB, plus a log of later commits in
 * localStorage. Appending to the log is synchronous and costs the same at any database size.
 */
export async function openStoredDatabase() {
  const [sqlJs, snapshot] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Snapshot>(SNAPSHOT_KEY),
  ]);
  const connection = new sqlJs.Database(snapshot?.bytes);
  let commitCount = snapshot?.commitCount ?? 0;
  let logLength = 0;

  function applyPragmas() {
    connection.run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  }

  function replayLog() {
    let logEntry: string | null;
    while ((logEntry = localStorage.getItem(LOG_KEY_PREFIX + commitCount)) !== null) {
      const statements = JSON.parse(logEntry) as SqlStatement[];
      // A lone statement can be a VACUUM, which fails inside a transaction.
      const needsTransaction = statements.length > 1;
      if (needsTransaction) connection.run('BEGIN');
      statements.forEach(({ sql, parameters }) => connection.run(sql, [...parameters]));
      if (needsTransaction) connection.run('COMMIT');
      commitCount += 1;
      logLength += logEntry.length;
    }
  }

  async function saveSnapshot() {
    const bytes = connection.export();
    // export() reopens the connection, which resets its pragmas.
    applyPragmas();
    await set(SNAPSHOT_KEY, { bytes, commitCount } satisfies Snapshot);
    Object.keys(localStorage)
      .filter(key => key.startsWith(LOG_KEY_PREFIX))
      .forEach(key => localStorage.removeItem(key));
    logLength = 0;
  }

  async function saveCommit(statements: SqlStatement[]) {
    const logKey = LOG_KEY_PREFIX + commitCount;
    const logEntry = JSON.stringify(statements);
    commitCount += 1;
    logLength += logEntry.length;
    // VACUUM erases deleted text, which must then leave the log and the old snapshot too.
    const hasVacuum = statements.some(({ sql }) => sql === 'VACUUM');
    if (logLength > MAX_LOG_LENGTH || hasVacuum) await saveSnapshot();
    else localStorage.setItem(logKey, logEntry);
  }

  applyPragmas();
  replayLog();
  return { connection, isNew: snapshot === undefined, saveCommit, saveSnapshot };
}
