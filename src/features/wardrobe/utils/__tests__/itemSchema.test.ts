import type { ItemAttributes } from '../../types';
import { itemSchema, NEW_ITEM_ATTRIBUTES } from '../itemSchema';

function parseItem(values: Partial<ItemAttributes>) {
  return itemSchema.safeParse({ ...NEW_ITEM_ATTRIBUTES, ...values });
}

it('names a blank item after its color and type', () => {
  expect(parseItem({ name: '  ', color: 'green', type: 'dress' }).data?.name).toBe('Green dress');
});

it('accepts a name of 20 emoji', () => {
  expect(parseItem({ name: '🧥'.repeat(20) }).success).toBe(true);
});

it.each<[string, Partial<ItemAttributes>]>([
  ['Max 20 characters', { name: 'a'.repeat(21) }],
  ['Max 200 characters', { notes: 'a'.repeat(201) }],
])('reports "%s"', (expectedMessage, values) => {
  expect(parseItem(values).error?.issues[0]?.message).toBe(expectedMessage);
});
