import type { SqlExecutor } from '../../../services/Database';
import { findFrequentExpenses } from '../utils/findFrequentExpenses';
import { listCategories } from './categoryRepository';
import { listRecentExpenses } from './expenseListRepository';
import { lastUsedCategoryState } from './ledgerDeviceState';

/** Reads what the form of a new expense offers. Only `categories` includes archived ones. */
export async function readEntryOptions(executor: SqlExecutor) {
  const categories = await listCategories(executor);
  const lastUsedId = await lastUsedCategoryState.readValue(executor);
  const recentExpenses = await listRecentExpenses(executor);
  const activeIds = categories.filter(({ archived }) => !archived).map(({ id }) => id);

  return {
    categories,
    defaultCategoryId: activeIds.find(id => id === lastUsedId) ?? activeIds[0],
    frequentExpenses: findFrequentExpenses(
      recentExpenses.filter(({ categoryId }) => activeIds.includes(categoryId)),
    ),
  };
}

export type EntryOptions = Awaited<ReturnType<typeof readEntryOptions>>;
