import { GERMAN_REGION, US_REGION } from '../../../../../dev/testing/regions';
import type { Category } from '../../types';
import {
  createBudgetSchema,
  createCategorySchema,
  createExpenseSchema,
  formatAmountInput,
} from '../formSchemas';

describe('createExpenseSchema', () => {
  const schema = createExpenseSchema(US_REGION);
  const values = { amount: '1', categoryId: 'food', date: null, note: '', frequency: null };

  test.each([
    ['', 'Enter an amount'],
    ['0.00', 'Enter an amount above 0'],
    ['ten', 'Enter a number, like 12.50'],
    ['12,345', 'Max 2 decimals'],
    ['12.345', 'Max 2 decimals'],
    ['10000000', 'Max 9,999,999.99'],
  ])('rejects the amount "%s" with "%s"', (amount, message) => {
    expect(schema.safeParse({ ...values, amount }).error?.issues).toMatchObject([{ message }]);
  });

  test('accepts a note of 100 emoji', () => {
    expect(schema.safeParse({ ...values, note: '🍣'.repeat(100) }).success).toBe(true);
  });

  test('rejects a note of 101 characters', () => {
    expect(schema.safeParse({ ...values, note: 'a'.repeat(101) }).success).toBe(false);
  });

  test.each([US_REGION, GERMAN_REGION])('keeps an unchanged amount in $countryCode', region => {
    const amount = formatAmountInput(123_405, region);

    expect(createExpenseSchema(region).parse({ ...values, amount }).amountCents).toBe(123_405);
  });
});

describe('createBudgetSchema', () => {
  const values = { limit: '1', alertPercent: '80', scope: 'month' };

  test.each([
    { limit: '0', region: US_REGION, expectedCents: 0 },
    { limit: '1,000', region: US_REGION, expectedCents: 100_000 },
    { limit: '1,50', region: US_REGION, expectedCents: 150 },
    { limit: '1,000.50', region: US_REGION, expectedCents: 100_050 },
    { limit: '12.500', region: GERMAN_REGION, expectedCents: 1_250_000 },
  ])(
    'converts $limit in $region.countryCode to $expectedCents cents',
    ({ limit, region, expectedCents }) => {
      expect(createBudgetSchema(region).parse({ ...values, limit }).limitCents).toBe(expectedCents);
    },
  );

  test.each([
    { limit: '1.000', region: US_REGION },
    { limit: '0,500', region: US_REGION },
    { limit: '1,000', region: GERMAN_REGION },
  ])('rejects the three decimals of $limit in $region.countryCode', ({ limit, region }) => {
    const { error } = createBudgetSchema(region).safeParse({ ...values, limit });

    expect(error?.issues).toMatchObject([{ message: 'Max 2 decimals' }]);
  });

  test.each(['49', '101', ''])('rejects an alertPercent of "%s"', alertPercent => {
    const { error } = createBudgetSchema(US_REGION).safeParse({ ...values, alertPercent });

    expect(error?.issues).toMatchObject([{ message: 'Enter 50 to 100' }]);
  });
});

describe('createCategorySchema', () => {
  const food: Category = { id: '1', name: 'Food', color: '', icon: '', sortOrder: 0, archived: 0 };

  test.each([
    [' ', 'Enter a name'],
    ['Subscriptions', 'Max 12 characters'],
    [' FOOD ', 'You already have this category'],
  ])('rejects the name "%s" with "%s"', (name, message) => {
    const { error } = createCategorySchema([food]).safeParse({ ...food, name });

    expect(error?.issues).toMatchObject([{ message }]);
  });

  test('accepts the name of an archived category', () => {
    expect(createCategorySchema([{ ...food, archived: 1 }]).safeParse(food).success).toBe(true);
  });
});
