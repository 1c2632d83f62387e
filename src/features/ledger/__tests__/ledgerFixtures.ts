import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices, type TestOptions } from '../../../../dev/testing/createTestServices';
import type { Services } from '../../../services/Services';
import { saveBudget } from '../service/budgetOperations';
import { createInitialCategories } from '../service/categoryOperations';
import { listCategories } from '../service/categoryRepository';
import { addExpense } from '../service/expenseOperations';
import type { Category, Expense } from '../types';
import { findCategoryByName } from '../utils/categoryRules';
import type { ExpenseInput } from '../utils/formSchemas';

/** Creates test services that hold the default categories. */
export async function createLedgerServices(options?: TestOptions): Promise<FakeServices> {
  const services = await createTestServices(options);
  await createInitialCategories(services);
  return services;
}

export async function readCategoryByName({ database }: Services, name: string): Promise<Category> {
  const category = findCategoryByName(await listCategories(database), name);
  if (!category) throw new Error(`No category has name "${name}"`);
  return category;
}

export function listStoredExpenses({ database }: Services): Promise<Expense[]> {
  return database.queryRows('SELECT * FROM expenses ORDER BY rowid');
}

/** Adds an expense, by default 10.00 of Food today, and returns its row. */
export async function createExpense(
  services: Services,
  { categoryName = 'Food', ...input }: Partial<ExpenseInput> & { categoryName?: string } = {},
): Promise<Expense> {
  const { id: categoryId } = await readCategoryByName(services, categoryName);
  const { length: rowIndex } = await listStoredExpenses(services);
  const defaults = { amountCents: 1_000, categoryId, date: null, note: '', frequency: null };
  await addExpense(services, { ...defaults, ...input });

  const expense = (await listStoredExpenses(services))[rowIndex];
  if (!expense) throw new Error('addExpense stored no row');
  return expense;
}

/** Saves a budget, by default for every month from January 2027 with a threshold of 80%. */
export function createBudget(
  services: Services,
  limitCents: number,
  overrides: Partial<Parameters<typeof saveBudget>[1]> = {},
): Promise<void> {
  const defaults = { month: '2027-01', scope: 'default', alertPercent: 80 } as const;
  return saveBudget(services, { ...defaults, limitCents, ...overrides });
}

export function listAlertTitles({ notifications }: FakeServices): string[] {
  return notifications.displayed
    .filter(({ topic }) => topic === 'budget')
    .map(({ title }) => title);
}
