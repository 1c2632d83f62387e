import { truncateWithEllipsis } from '../../../utils/truncateWithEllipsis';
import type { Category } from '../../ledger/types';
import {
  createCategoryDraft,
  findCategoryByName,
  MAX_CATEGORY_NAME_LENGTH,
} from '../../ledger/utils/categoryRules';
import type { CategoryMapping, ImportOptions, ParsedExpense } from '../types';
import { visitInBatches } from './batches';

const FALLBACK_CATEGORY_NAME = 'Other';
/** A column of free text would otherwise create one category per row. */
const MAX_NEW_CATEGORY_COUNT = 100;

export function toCategoryName(sourceName: string): string {
  return truncateWithEllipsis(sourceName, MAX_CATEGORY_NAME_LENGTH) || FALLBACK_CATEGORY_NAME;
}

/** Maps each category of `expenses` to an existing or a new category, the most frequent first. */
export async function mapCategories(
  expenses: readonly ParsedExpense[],
  categories: readonly Category[],
  overrides: ImportOptions['categoryOverrides'],
): Promise<CategoryMapping[]> {
  const countsByName = new Map<string, number>();
  for (const { sourceCategoryName } of expenses) {
    countsByName.set(sourceCategoryName, (countsByName.get(sourceCategoryName) ?? 0) + 1);
  }

  const newCategories: Category[] = [];

  function findOrAddCategory(name: string, canAdd: boolean): Category {
    const knownCategories = [...categories, ...newCategories];
    const knownCategory = findCategoryByName(knownCategories, name);
    if (knownCategory) return knownCategory;
    if (!canAdd) return findOrAddCategory(FALLBACK_CATEGORY_NAME, true);

    // The import assigns id and sortOrder.
    const draft = createCategoryDraft(name, knownCategories);
    const category: Category = { ...draft, id: '', sortOrder: 0, archived: 0 };
    newCategories.push(category);
    return category;
  }

  const mappings: CategoryMapping[] = [];
  const sortedCounts = [...countsByName].sort(([, left], [, right]) => right - left);
  await visitInBatches(sortedCounts, ([sourceName, expenseCount]) => {
    const category = findOrAddCategory(
      overrides.get(sourceName) ?? toCategoryName(sourceName),
      overrides.has(sourceName) || newCategories.length < MAX_NEW_CATEGORY_COUNT,
    );
    mappings.push({ sourceName, expenseCount, category, isNew: newCategories.includes(category) });
  });
  return mappings;
}
