import { sumNumbers } from '../../../utils/sumNumbers';
import type {
  Category,
  CategorySpending,
  DailySpending,
  ExpenseFilter,
  SpendingTotal,
} from '../types';

export function matchesFilter(
  row: Pick<DailySpending, 'categoryId' | 'date'>,
  { categoryId, date }: Partial<ExpenseFilter>,
): boolean {
  return (!categoryId || row.categoryId === categoryId) && (!date || row.date === date);
}

export function sumSpending(
  dailySpending: readonly DailySpending[],
  filter: Partial<ExpenseFilter> = {},
): SpendingTotal {
  const matchingRows = dailySpending.filter(row => matchesFilter(row, filter));
  return {
    totalCents: sumNumbers(matchingRows.map(row => row.totalCents)),
    expenseCount: sumNumbers(matchingRows.map(row => row.expenseCount)),
  };
}

/** Returns the categories that have spending, largest total first. */
export function listCategorySpending(
  dailySpending: readonly DailySpending[],
  categories: readonly Category[],
): CategorySpending[] {
  return categories
    .map(category => ({ category, ...sumSpending(dailySpending, { categoryId: category.id }) }))
    .filter(({ expenseCount }) => expenseCount > 0)
    .sort((first, second) => second.totalCents - first.totalCents);
}
