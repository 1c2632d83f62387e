import type { FakeDatabase } from '../../../../dev/fakes/FakeDatabase';
import { advanceClock, pressButton } from '../../../../dev/testing/userActions';
import { chooseFromLibrary, listSuggestedNames, openSuggestion } from './wardrobeActions';
import { BOOTS, createItem, JEANS, SHIRT } from './wardrobeFixtures';

const SCARVES = Array.from({ length: 10 }, (_, index) => createItem(`Scarf${index}`, 'accessory'));

function delayItemReads(database: FakeDatabase, delayMs: number): void {
  const queryRows = database.queryRows.bind(database);
  jest.spyOn(database, 'queryRows').mockImplementation(async (sql, parameters) => {
    if (sql.startsWith('SELECT * FROM clothingItems')) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    return queryRows(sql, parameters);
  });
}

it.each(['Save outfit', 'Mark worn'])('reloads only the 3 items shown after "%s"', async label => {
  const { database } = await openSuggestion([SHIRT, JEANS, BOOTS, ...SCARVES]);
  const queryRows = jest.spyOn(database, 'queryRows');
  await pressButton(label);

  const rowSets: unknown[][] = await Promise.all(queryRows.mock.results.map(({ value }) => value));
  expect(Math.max(...rowSets.map(rows => rows.length))).toBe(3);
});

it('uses an item that was just added, even if the items load slowly', async () => {
  const services = await openSuggestion([SHIRT, BOOTS]);
  await pressButton('Add item');
  await chooseFromLibrary(services);
  delayItemReads(services.database, 100);
  await pressButton('Save');
  await advanceClock(100);

  expect(listSuggestedNames()).toEqual(['Shirt', 'Black bottom', 'Boots']);
});
