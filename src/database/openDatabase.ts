import type { Database } from '../services/Database';
import { MIGRATIONS, type Migration } from './migrations';
import { queryRequiredRow } from './queries';

const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  'journal_mode = WAL',
  'secure_delete = ON',
  // Android has no writable default directory for the temporary files of VACUUM and large statements.
  'temp_store = MEMORY',
];

/** The database was written by a later release, which this one must not modify. */
export class NewerDatabaseError extends Error {}

/** Opens `database` and applies each pending migration in its own transaction. */
export async function openDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  await database.openConnection();
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.queryRows(`PRAGMA ${pragma}`);
  }

  const { user_version: storedVersion } = await queryRequiredRow<{ user_version: number }>(
    database,
    'PRAGMA user_version',
  );
  const latestVersion = Math.max(...migrations.map(migration => migration.version));
  if (storedVersion > latestVersion) {
    throw new NewerDatabaseError(
      `user_version must be at most ${latestVersion}, received ${storedVersion}`,
    );
  }

  for (const migration of migrations.filter(({ version }) => version > storedVersion)) {
    await database.runTransaction(async transaction => {
      for (const statement of migration.statements) {
        await transaction.executeStatement(statement);
      }
      await transaction.executeStatement(`PRAGMA user_version = ${migration.version}`);
    });
  }
}
