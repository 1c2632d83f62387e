import { ACCENT_COLORS } from '../../../constants/colors';
import type { Category, CategoryColumns, CategoryDraft } from '../types';

export const MAX_CATEGORY_NAME_LENGTH = 12;

export const CATEGORY_COLORS = [
  { label: 'Orange', color: ACCENT_COLORS.orange },
  { label: 'Amber', color: ACCENT_COLORS.amber },
  { label: 'Lime', color: '#65A30D' },
  { label: 'Green', color: ACCENT_COLORS.green },
  { label: 'Cyan', color: ACCENT_COLORS.cyan },
  { label: 'Blue', color: ACCENT_COLORS.blue },
  { label: 'Indigo', color: '#5B6CF5' },
  { label: 'Violet', color: ACCENT_COLORS.violet },
  { label: 'Pink', color: ACCENT_COLORS.pink },
  { label: 'Red', color: '#EF4444' },
  { label: 'Brown', color: '#A9714B' },
  { label: 'Grey', color: ACCENT_COLORS.slate },
];

export const DEFAULT_CATEGORIES: readonly CategoryDraft[] = [
  { name: 'Food', color: ACCENT_COLORS.orange, icon: 'utensils' },
  { name: 'Transport', color: ACCENT_COLORS.blue, icon: 'bus' },
  { name: 'Housing', color: ACCENT_COLORS.violet, icon: 'house' },
  { name: 'Utilities', color: ACCENT_COLORS.amber, icon: 'zap' },
  { name: 'Shopping', color: ACCENT_COLORS.pink, icon: 'shopping-bag' },
  { name: 'Health', color: ACCENT_COLORS.green, icon: 'cross' },
  { name: 'Kids', color: ACCENT_COLORS.cyan, icon: 'baby' },
  { name: 'Other', color: ACCENT_COLORS.slate, icon: 'ellipsis' },
];

function normalizeCategoryName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Ignores case, and prefers an active category to an archived one of the same name. */
export function findCategoryByName(
  categories: readonly Category[],
  name: string,
): Category | undefined {
  const normalizedName = normalizeCategoryName(name);
  const matches = categories.filter(
    category => normalizeCategoryName(category.name) === normalizedName,
  );
  return matches.find(category => !category.archived) ?? matches[0];
}

export function isCategoryNameAvailable(categories: readonly Category[], name: string): boolean {
  return findCategoryByName(categories, name)?.archived !== 0;
}

/** Returns a draft with the generic icon and the color that the fewest `categories` use. */
export function createCategoryDraft(name: string, categories: readonly Category[]): CategoryDraft {
  const countUses = (color: string) =>
    categories.filter(category => category.color === color).length;
  const { color } = CATEGORY_COLORS.reduce((leastUsed, option) =>
    countUses(option.color) < countUses(leastUsed.color) ? option : leastUsed,
  );
  return { name, color, icon: 'tag' };
}

export function toCategoryColumns({ name, color, icon }: CategoryDraft): CategoryColumns {
  return { categoryName: name, categoryColor: color, categoryIcon: icon };
}
