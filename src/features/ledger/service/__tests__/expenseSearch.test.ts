import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createExpense, createLedgerServices } from '../../__tests__/ledgerFixtures';
import { parseSearchTerms } from '../../utils/parseSearchTerms';
import { listCategories } from '../categoryRepository';
import { editExpense } from '../expenseOperations';
import { searchExpenses } from '../expenseSearchRepository';

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
});

async function listMatches(searchText: string) {
  const terms = parseSearchTerms(searchText, await listCategories(services.database));
  return searchExpenses(services.database, terms, { limit: 10, offset: 0 });
}

test.each([
  ['creme', 'Crème brûlée'],
  ['CAFÉ', 'cafe'],
  ['strasse', 'Hauptstraße'],
  ['lodz', 'Łódź'],
  ['молоко', 'МОЛОКО'],
  ['寿司', '回転寿司'],
  ["baker's", 'Baker’s'],
  ['%', '50% off'],
  ['_', 'a_b'],
])('"%s" matches only the note "%s"', async (searchText, note) => {
  await createExpense(services, { note });
  await createExpense(services, { note: 'Unrelated' });

  expect(await listMatches(searchText)).toMatchObject([{ note }]);
});

test.each([
  ['43.90', [4390]],
  ['$43,90', [4390]],
  ['43.9', [4395, 4390]],
  ['43', [4395, 4390, 4300]],
  ['1,430', [143050]],
  ['1.430,50', [143050]],
])('"%s" matches amountCents %j', async (searchText, expectedAmountsCents) => {
  for (const amountCents of [4_300, 4_390, 4_395, 4_400, 143_050]) {
    await createExpense(services, { amountCents });
  }

  const matches = await listMatches(searchText);

  expect(matches.map(match => match.amountCents)).toEqual(expectedAmountsCents);
});

test('requires every word to match the note, the category or the amount', async () => {
  await createExpense(services, {
    note: 'Bus pass',
    categoryName: 'Transport',
    amountCents: 6_000,
  });
  await createExpense(services, { note: 'Bus fare', categoryName: 'Transport', amountCents: 280 });
  await createExpense(services, { note: 'Toy bus', categoryName: 'Kids', amountCents: 6_000 });

  expect(await listMatches('transp bus 60')).toMatchObject([{ note: 'Bus pass' }]);
});

test('matches the new note of an edited expense', async () => {
  const expense = await createExpense(services, { note: 'Lunch' });

  await editExpense(services, { ...expense, frequency: null, note: 'Dîner' });

  expect(await listMatches('diner')).toMatchObject([{ note: 'Dîner' }]);
});
