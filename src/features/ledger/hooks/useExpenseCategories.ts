import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listCategories } from '../service/categoryRepository';

/** Includes archived categories. */
export function useExpenseCategories() {
  return useDatabaseQuery(['categories'], listCategories);
}
