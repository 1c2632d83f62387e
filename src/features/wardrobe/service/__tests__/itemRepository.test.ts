import { createItem, createServicesWithItems } from '../../__tests__/wardrobeFixtures';
import { ITEM_COLORS, ITEM_TYPES, type ItemFilter } from '../../types';
import { getDefaultItemName } from '../../utils/itemLabels';
import { countItems, findItem, insertItems, listFilteredItems } from '../itemRepository';

const ITEMS = [
  createItem('Knit', 'top', {
    seasons: ['autumn', 'winter'],
    wearCount: 2,
    lastWornAt: '2027-01-09',
  }),
  createItem('Tee', 'top', { seasons: ['summer'] }),
  createItem('Jeans', 'bottom', { wearCount: 2, lastWornAt: '2027-01-02' }),
];

it.each<[Partial<ItemFilter>, string[]]>([
  [{}, ['Jeans', 'Tee', 'Knit']],
  [{ season: 'winter' }, ['Jeans', 'Knit']],
  [{ season: 'all-season' }, ['Jeans']],
  [{ season: 'summer', type: 'top' }, ['Tee']],
  [{ sortOrder: 'leastWorn' }, ['Tee', 'Jeans', 'Knit']],
])('lists for filter %j the items %j', async (filter, expectedNames) => {
  const { database } = await createServicesWithItems(ITEMS);
  const items = await listFilteredItems(
    database,
    { season: null, type: null, sortOrder: 'newest', ...filter },
    { limit: 10, offset: 0 },
  );
  expect(items.map(item => item.name)).toEqual(expectedNames);
});

it('stores every color and type under its default name', async () => {
  const items = ITEM_COLORS.flatMap(color =>
    ITEM_TYPES.map(type =>
      createItem(`${color}-${type}`, type, { color, name: getDefaultItemName(color, type) }),
    ),
  );
  const { database } = await createServicesWithItems(items);
  expect(await countItems(database)).toBe(84);
});

it.each(['../other.jpg', '/data/photos/a.jpg', '..', ''])(
  'rejects photoPath "%s"',
  async photoPath => {
    const { database } = await createServicesWithItems([]);
    const item = createItem('Tee', 'top', { photoPath });
    await expect(insertItems(database, [item])).rejects.toThrow('CHECK constraint failed');
  },
);

it('rejects seasons that are JSON5 but not JSON', async () => {
  const { database } = await createServicesWithItems(ITEMS);
  const update = database.executeStatement('UPDATE clothingItems SET seasons = ?', ["['winter',]"]);
  await expect(update).rejects.toThrow('CHECK constraint failed');
});

it('drops unknown elements of a stored seasons array', async () => {
  const { database } = await createServicesWithItems(ITEMS);
  await database.executeStatement('UPDATE clothingItems SET seasons = ?', ['[7, "winter"]']);
  expect((await findItem(database, 'Tee'))?.seasons).toEqual(['winter']);
});
