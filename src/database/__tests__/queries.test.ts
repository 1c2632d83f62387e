import { createTestServices } from '../../../dev/testing/createTestServices';
import { insertRows, queryRequiredRow } from '../queries';

async function createNotesDatabase() {
  const { database } = await createTestServices({ isFirstLaunch: true });
  await database.executeStatement('CREATE TABLE notes (rank INTEGER, text TEXT)');
  return database;
}

describe('insertRows', () => {
  it.each([0, 1, 500, 1_201])('inserts all of %d rows', async rowCount => {
    const database = await createNotesDatabase();
    await insertRows(
      database,
      'notes',
      Array.from({ length: rowCount }, (_, rank) => ({ rank })),
    );
    expect(await database.queryRows('SELECT COUNT(DISTINCT rank) AS rowCount FROM notes')).toEqual([
      { rowCount },
    ]);
  });

  it('matches values to columns by key, not by key order', async () => {
    const database = await createNotesDatabase();
    await insertRows(database, 'notes', [
      { rank: 1, text: 'first' },
      { text: 'second', rank: 2 },
    ]);
    expect(await database.queryRows('SELECT text FROM notes WHERE rank = 2')).toEqual([
      { text: 'second' },
    ]);
  });

  it('stores SQL syntax in a value as text', async () => {
    const database = await createNotesDatabase();
    await insertRows(database, 'notes', [{ text: `50% "off"'); --` }]);
    expect(await database.queryRows('SELECT text FROM notes')).toEqual([
      { text: `50% "off"'); --` },
    ]);
  });
});

it('queryRequiredRow rejects when no row matches', async () => {
  const database = await createNotesDatabase();
  await expect(queryRequiredRow(database, 'SELECT * FROM notes')).rejects.toThrow(
    'Expected one row',
  );
});
