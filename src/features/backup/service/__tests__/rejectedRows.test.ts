import { createTestServices } from '../../../../../dev/testing/createTestServices';
import {
  changeRow,
  changeTables,
  createJsonFile,
  createServicesWithData,
  OTHER_DATA,
  prepareFile,
  readUserData,
  SAMPLE_EXPORT,
} from '../../__tests__/backupTestData';
import { describeRestoreError } from '../../utils/describeRestoreError';

/** Returns the message that the user sees for `json`, or `null` if it is accepted. */
async function getRejectionMessage(json: unknown): Promise<string | null> {
  const services = await createTestServices();
  return prepareFile(services, createJsonFile(json)).then(
    () => null,
    error => describeRestoreError(error).message,
  );
}

it.each([
  [{ categoryId: 'unknown' }, "Expense 2 refers to something that isn't in the file."],
  [{ id: 'expense-1' }, 'Expense 2 repeats an earlier one.'],
  [{ id: null }, 'Expense 2 has no “id”.'],
  [{ date: undefined }, 'Expense 2 has no “date”.'],
  [{ date: '18/01/2027' }, "Expense 2 has a value for “date” that isn't allowed."],
  [{ date: '2027-02-30' }, "Expense 2 has a value for “date” that isn't allowed."],
  [{ date: '-0001-01-18' }, "Expense 2 has a value for “date” that isn't allowed."],
  [{ date: 'now' }, "Expense 2 isn't valid."],
  [{ amountCents: -1 }, "Expense 2 has a value for “amountCents” that isn't allowed."],
  [{ amountCents: 24.5 }, "Expense 2 has a value for “amountCents” that isn't allowed."],
  [{ amountCents: '2450' }, "Expense 2 has a value for “amountCents” that isn't allowed."],
  [{ note: ['Lunch'] }, "Expense 2 has a value for “note” that isn't allowed."],
  [{ shop: 'Bakery' }, 'Expense 2 has an unknown field, “shop”.'],
  [{ constructor: 1 }, 'Expense 2 has an unknown field, “constructor”.'],
])('names the cause for an expense with %j', async (changes, expectedMessage) => {
  expect(await getRejectionMessage(changeRow('expenses', 1, changes))).toBe(expectedMessage);
});

it.each(['../dress.jpg', '/data/dress.jpg', 'photos\\dress.jpg', 'a.jpg\0/../../cloverpace.db'])(
  'rejects the photoPath %j',
  async photoPath => {
    expect(await getRejectionMessage(changeRow('clothingItems', 0, { photoPath }))).toBe(
      'Clothing item 1 needs a plain .jpg photo name, with no path in it.',
    );
  },
);

it.each([
  ['a row that is null', changeTables({ readings: [null] }), "Reading 1 isn't valid."],
  [
    'a missing table',
    changeTables({ expenses: undefined }),
    "Its “expenses” section is missing or isn't valid.",
  ],
  [
    'a table that is no array',
    changeTables({ expenses: {} }),
    "Its “expenses” section is missing or isn't valid.",
  ],
  [
    'an unknown table',
    changeTables({ deviceState: [] }),
    "It has a section that Cloverpace doesn't know: “deviceState”.",
  ],
  [
    'an invalid exportedAt',
    { ...SAMPLE_EXPORT, exportedAt: '2027-01-18T19:30:00+99:99' },
    "Its “exportedAt” section is missing or isn't valid.",
  ],
  [
    'an exportedAt whose UTC year is negative',
    { ...SAMPLE_EXPORT, exportedAt: '0000-01-01T00:00:00+14:00' },
    "Its “exportedAt” section is missing or isn't valid.",
  ],
  [
    'a formatVersion that is text',
    { ...SAMPLE_EXPORT, formatVersion: '1' },
    "Its “formatVersion” section is missing or isn't valid.",
  ],
])('names the cause for %s', async (_title, json, expectedMessage) => {
  expect(await getRejectionMessage(json)).toBe(expectedMessage);
});

it.each(['summer', '["fall"]', '[]'])('rejects the seasons %s', async seasons => {
  expect(await getRejectionMessage(changeRow('clothingItems', 1, { seasons }))).toBe(
    "Clothing item 2 has a value for “seasons” that isn't allowed.",
  );
});

it('locates an invalid row beyond the first batch', async () => {
  const expenses = Array.from({ length: 1_300 }, (_, index) => ({
    ...SAMPLE_EXPORT.tables.expenses[0],
    id: `expense-${index}`,
    amountCents: index === 1_233 ? 0 : 100,
  }));

  expect(await getRejectionMessage(changeTables({ expenses }))).toMatch(/^Expense 1234 /);
});

it('changes no data when the last table has an invalid row', async () => {
  const services = await createServicesWithData(OTHER_DATA);
  const file = createJsonFile(changeRow('reports', 0, { period: 'year' }));

  await expect(prepareFile(services, file)).rejects.toMatchObject({ code: 'invalid-value' });
  expect(await readUserData(services)).toEqual(OTHER_DATA);
});

it('keeps a key from the file out of SQL text', async () => {
  const services = await createTestServices();
  const prepareStatement = jest.spyOn(services.database.connection, 'prepare');
  const file = createJsonFile(changeRow('expenses', 0, { 'note) VALUES (keyFromFile': 1 }));

  await expect(prepareFile(services, file)).rejects.toMatchObject({ code: 'unknown-column' });
  expect(prepareStatement.mock.calls.map(([sql]) => sql).join()).not.toContain('keyFromFile');
});

it('does not blame the file for a full disk', async () => {
  const services = await createTestServices();
  services.database.failNextWrite(20);

  const error = await prepareFile(services, createJsonFile()).catch((reason: unknown) => reason);

  expect(describeRestoreError(error).title).toBe("Couldn't read this file");
});
