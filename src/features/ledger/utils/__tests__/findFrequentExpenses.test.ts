import { findFrequentExpenses } from '../findFrequentExpenses';

function createExpenses(note: string, amountsCents: number[]) {
  return amountsCents.map(amountCents => ({ note, amountCents, categoryId: 'food' }));
}

test('includes an amount that repeats', () => {
  expect(findFrequentExpenses(createExpenses('Coffee', [420, 380, 420]))).toEqual([
    { note: 'Coffee', categoryId: 'food', amountCents: 420 },
  ]);
});

test('omits an amount that varies', () => {
  expect(findFrequentExpenses(createExpenses('Groceries', [4_390, 2_115]))).toMatchObject([
    { amountCents: null },
  ]);
});

test('prefers a new price to a more common old one', () => {
  expect(findFrequentExpenses(createExpenses('Coffee', [450, 450, 420, 420, 420]))).toMatchObject([
    { amountCents: 450 },
  ]);
});

test('ignores a note that occurs once', () => {
  expect(findFrequentExpenses(createExpenses('Sofa', [49_900]))).toEqual([]);
});

test('ignores expenses without a note', () => {
  expect(findFrequentExpenses(createExpenses('', [100, 100]))).toEqual([]);
});

test('groups spellings of a note under the latest one', () => {
  const expenses = [...createExpenses('Café', [420]), ...createExpenses('cafe', [420])];

  expect(findFrequentExpenses(expenses)).toMatchObject([{ note: 'Café' }]);
});

test('orders by the number of occurrences', () => {
  const expenses = [...createExpenses('Lunch', [1, 2]), ...createExpenses('Coffee', [1, 2, 3])];

  expect(findFrequentExpenses(expenses)).toMatchObject([{ note: 'Coffee' }, { note: 'Lunch' }]);
});
