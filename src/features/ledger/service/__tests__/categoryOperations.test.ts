import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import {
  createExpense,
  createLedgerServices,
  readCategoryByName,
} from '../../__tests__/ledgerFixtures';
import { createInitialCategories, removeCategory, saveCategory } from '../categoryOperations';
import { listCategories } from '../categoryRepository';

const APPEARANCE = { color: '#EF4444', icon: 'gift' };

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
});

async function listNames() {
  return (await listCategories(services.database)).map(category => category.name);
}

async function removeCategoryByName(name: string) {
  await removeCategory(services, await readCategoryByName(services, name));
}

test('starts with the eight default categories', async () => {
  expect((await listNames()).join(' ')).toBe(
    'Food Transport Housing Utilities Shopping Health Kids Other',
  );
});

test('does not recreate a deleted default at the next start', async () => {
  await removeCategoryByName('Kids');

  await createInitialCategories(services);

  expect(await listNames()).not.toContain('Kids');
});

test('appends a new category', async () => {
  await saveCategory(services, { name: 'Gifts', ...APPEARANCE });

  expect((await listNames()).at(-1)).toBe('Gifts');
});

test('changes the name, the color and the icon of a category', async () => {
  const { id } = await readCategoryByName(services, 'Other');

  await saveCategory(services, { id, name: 'Gifts', color: '#EF4444', icon: 'gift' });

  expect(await readCategoryByName(services, 'Gifts')).toMatchObject({
    id,
    color: '#EF4444',
    icon: 'gift',
  });
});

test('rejects an active name in a different case', async () => {
  await saveCategory(services, { name: 'Éducation', ...APPEARANCE });

  await expect(saveCategory(services, { name: 'éducation', ...APPEARANCE })).rejects.toThrow(
    'name must be unique',
  );
});

test('archives a category that an expense uses', async () => {
  await createExpense(services, { categoryName: 'Food' });

  await removeCategoryByName('Food');

  expect(await readCategoryByName(services, 'Food')).toMatchObject({ archived: 1 });
});

test('reactivates an archived category when its name is added', async () => {
  const { categoryId } = await createExpense(services, { categoryName: 'Food' });
  await removeCategoryByName('Food');

  await saveCategory(services, { name: 'food', ...APPEARANCE });

  expect(await readCategoryByName(services, 'food')).toMatchObject({ id: categoryId, archived: 0 });
});

test('rejects removing the last active category', async () => {
  for (const name of (await listNames()).slice(1)) await removeCategoryByName(name);

  await expect(removeCategoryByName('Food')).rejects.toThrow('is the last active category');
});
