import fc from 'fast-check';
import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import { normalizeSearchText } from '../../../ledger/utils/normalizeSearchText';
import {
  changeRow,
  changeTables,
  createServicesWithData,
  ignoreProgress,
  readUserData,
  restoreFile,
  SAMPLE_DATA,
  type UserData,
} from '../../__tests__/backupTestData';
import type { TableName } from '../../types';
import { createBackupFile } from '../exportFiles';
import { deleteAllData } from '../replaceUserData';

/** Backs `data` up, deletes everything, restores the backup and returns what is then stored. */
async function runRoundTrip(data: UserData): Promise<UserData> {
  const services = await createServicesWithData(data);
  const bytes = services.fileSystem.readBytes(await createBackupFile(services, ignoreProgress));
  await deleteAllData(createTestRuntime(services));
  await restoreFile(services, { name: 'backup.zip', bytes });
  return readUserData(services);
}

/** Returns the sample rows of `tableName`, then a copy of the first for each of `changes`. */
function appendRows(tableName: TableName, changes: object[]) {
  const rows = SAMPLE_DATA.tables[tableName];
  const copies = changes.map((change, index) => ({ ...rows[0], id: `copy-${index}`, ...change }));
  return [...rows, ...copies];
}

const noteArbitrary = fc.string({
  maxLength: 100,
  unit: fc.oneof(
    fc.constantFrom('"', "'", '\\', '%', '?', '\n', '\r', '\u2028', '\uFFFD'),
    fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
  ),
});

const userDataArbitrary = fc
  .record({
    expenses: fc.array(
      fc
        .record({ amountCents: fc.integer({ min: 1, max: 999_999_999 }), note: noteArbitrary })
        .map(expense => ({ ...expense, searchText: normalizeSearchText(expense.note) })),
    ),
    readings: fc.array(
      fc.record({
        tempC: fc.option(fc.double({ min: 34, max: 43, noNaN: true })),
        note: noteArbitrary,
      }),
    ),
    photos: fc.dictionary(
      fc.uuid().map(id => `${id}.jpg`),
      fc.uint8Array({ maxLength: 2_000, size: 'max' }),
    ),
  })
  .map(({ expenses, readings, photos }): UserData => {
    const items = Object.keys(photos).map(photoPath => ({ photoPath }));
    const { tables } = changeTables({
      expenses: appendRows('expenses', expenses),
      readings: appendRows('readings', readings),
      clothingItems: appendRows('clothingItems', items),
    });
    return { tables, photos: { ...SAMPLE_DATA.photos, ...photos } };
  });

it('gives back identical rows and photo bytes after a backup, a deletion and a restore', () =>
  fc.assert(
    fc.asyncProperty(userDataArbitrary, async data => {
      expect(await runRoundTrip(data)).toEqual(data);
    }),
    { seed: 20270121, numRuns: 60 },
  ));

it('keeps the rows and their order across export pages and insert batches', async () => {
  const expenses = appendRows('expenses', new Array<object>(4_321).fill({}));

  const { tables } = await runRoundTrip({ tables: changeTables({ expenses }).tables, photos: {} });

  expect(tables.expenses).toEqual(expenses);
});

it('keeps a note that holds U+FFFD', async () => {
  const { tables } = changeRow('readings', 0, { note: 'Caf\uFFFD' });

  const restoredData = await runRoundTrip({ tables, photos: {} });

  expect(restoredData.tables.readings[0]?.note).toBe('Caf\uFFFD');
});
