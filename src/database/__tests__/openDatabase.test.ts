import { createTestServices } from '../../../dev/testing/createTestServices';
import { NewerDatabaseError, openDatabase } from '../openDatabase';

const FIRST_MIGRATION = {
  version: 1,
  statements: ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"],
};
const SECOND_MIGRATION = {
  version: 2,
  statements: ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 7'],
};
const FAILING_MIGRATION = {
  version: 2,
  statements: ['DELETE FROM notes', 'DROP TABLE missingTable'],
};

async function createVersionOneDatabase() {
  const { database } = await createTestServices({ isFirstLaunch: true });
  await openDatabase(database, [FIRST_MIGRATION]);
  return database;
}

it('enables foreign keys', async () => {
  const database = await createVersionOneDatabase();
  expect(await database.queryRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('applies only the pending migrations', async () => {
  const database = await createVersionOneDatabase();
  await openDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);
  expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 7 }]);
});

it('rolls back the rows and the version of a failed migration', async () => {
  const database = await createVersionOneDatabase();

  await expect(openDatabase(database, [FIRST_MIGRATION, FAILING_MIGRATION])).rejects.toThrow(
    'no such table',
  );

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
  expect(await database.queryRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

it('rejects a database with a later version than the last migration', async () => {
  const database = await createVersionOneDatabase();
  await openDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);
  await expect(openDatabase(database, [FIRST_MIGRATION])).rejects.toThrow(NewerDatabaseError);
});
