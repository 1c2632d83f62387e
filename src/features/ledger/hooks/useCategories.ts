import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listCategories } from '../service/categoryRepository';

/** Includes archived categories. */
export function useCategories() {
  return useDatabaseQuery(['categories'], listCategories);
}
