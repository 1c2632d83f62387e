import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { Category, CategoryDraft } from '../types';
import {
  DEFAULT_CATEGORIES,
  findCategoryByName,
  isCategoryNameAvailable,
} from '../utils/categoryRules';
import {
  deleteCategory,
  insertCategory,
  isCategoryInUse,
  listCategories,
  updateCategory,
} from './categoryRepository';

function assertNameIsAvailable(categories: readonly Category[], name: string): void {
  if (!isCategoryNameAvailable(categories, name)) {
    throw new Error(`name must be unique among active categories, received "${name}"`);
  }
}

/** Adds a category, or reactivates the archived one of that name. Rejects an active name. */
export async function createCategory(
  transaction: SqlExecutor,
  { generateId }: Services,
  draft: CategoryDraft,
): Promise<Category> {
  const categories = await listCategories(transaction);
  assertNameIsAvailable(categories, draft.name);

  const archivedCategory = findCategoryByName(categories, draft.name);
  if (archivedCategory) {
    const reactivatedCategory: Category = { ...archivedCategory, ...draft, archived: 0 };
    await updateCategory(transaction, reactivatedCategory);
    return reactivatedCategory;
  }

  const sortOrder = (categories.at(-1)?.sortOrder ?? -1) + 1;
  const category: Category = { ...draft, id: generateId(), sortOrder, archived: 0 };
  await insertCategory(transaction, category);
  return category;
}

/** The user cannot remove the last active category, so a deleted default never returns. */
export function createInitialCategories(services: Services): Promise<void> {
  return services.database.runTransaction(async transaction => {
    const categories = await listCategories(transaction);
    if (categories.some(category => !category.archived)) return;
    for (const draft of DEFAULT_CATEGORIES) await createCategory(transaction, services, draft);
  });
}

/** Updates the category `id`, or creates one if `id` is omitted. */
export function saveCategory(
  services: Services,
  { id, ...draft }: CategoryDraft & { id?: string },
): Promise<void> {
  return services.database.runTransaction(async transaction => {
    if (id === undefined) {
      await createCategory(transaction, services, draft);
      return;
    }
    const categories = await listCategories(transaction);
    const otherCategories = categories.filter(category => category.id !== id);
    assertNameIsAvailable(otherCategories, draft.name);
    await updateCategory(transaction, { ...draft, id, archived: 0 });
  });
}

/** Archives `category` if it is in use, and deletes it otherwise. */
export function removeCategory({ database }: Services, category: Category): Promise<void> {
  return database.runTransaction(async transaction => {
    const categories = await listCategories(transaction);
    if (categories.every(({ id, archived }) => archived || id === category.id)) {
      throw new Error(`category ${category.id} is the last active category`);
    }
    if (await isCategoryInUse(transaction, category.id)) {
      await updateCategory(transaction, { ...category, archived: 1 });
    } else {
      await deleteCategory(transaction, category.id);
    }
  });
}
